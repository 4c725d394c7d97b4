import { contentCommand, runContentCommand } from '../modules/authoring/content-command';
import { refuseFaults } from '../modules/authoring/faults';
import { flattenCourse } from '../modules/authoring/flatten-course';
import { readDraft } from '../modules/authoring/load-course';

async function exportCourse({ dir }: { dir: string }): Promise<void> {
  const { course, faults } = await readDraft(dir);
  refuseFaults(faults);
  console.log(JSON.stringify(flattenCourse(course), null, 2));
}

await runContentCommand(
  contentCommand('content:export', 'Prints the course as one JSON object.').action(exportCourse),
);
