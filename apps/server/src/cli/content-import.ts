import { contentCommand } from '../modules/authoring/content-command';
import { loadCourse } from '../modules/authoring/load-course';
import { importCourse } from '../modules/content/import-course';
import { readStorageSettings } from '../settings';
import { runCommand } from './run-command';
import { withDatabase } from './with-database';

async function load({ dir }: { dir: string }): Promise<void> {
  const { DATABASE_URL, MEDIA_DIR } = readStorageSettings();
  const course = await loadCourse(dir);
  const { clipCount } = await withDatabase(DATABASE_URL, (db) =>
    importCourse(db, course, { contentDir: dir, mediaDir: MEDIA_DIR }),
  );
  console.log(
    `Imported ${course.modules.length} modules, ${course.cases.length} exam cases and ${clipCount} clips.`,
  );
}

const command = contentCommand('content:import', 'Loads the course into the database and the media folder.');
await runCommand(() => command.action(load).parseAsync());
