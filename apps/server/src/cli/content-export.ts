import { contentCommand } from '../modules/authoring/content-command';
import { refuseFaults } from '../modules/authoring/faults';
import { flattenCourse } from '../modules/authoring/flatten-course';
import { readDraft } from '../modules/authoring/load-course';
import { runCommand } from './run-command';

async function exportCourse({ dir }: { dir: string }): Promise<void> {
  const { course, faults } = await readDraft(dir);
  refuseFaults(faults);
  console.log(JSON.stringify(flattenCourse(course), null, 2));
}

const command = contentCommand('content:export', 'Prints the course as one JSON object.');
await runCommand(() => command.action(exportCourse).parseAsync());
