import { contentCommand } from '../modules/authoring/content-command';
import { refuseFaults } from '../modules/authoring/faults';
import { flattenCourse } from '../modules/authoring/flatten-course';
import { measureStandard } from '../modules/authoring/guessing/standard';
import { clipFaults, readDraft } from '../modules/authoring/load-course';
import { countLines, standardLines } from '../modules/authoring/report';
import { runCommand } from './run-command';

interface Options {
  dir: string;
  only?: string[];
  verbose: boolean;
}

async function check({ dir, only, verbose }: Options): Promise<void> {
  const { course, clips, faults } = await readDraft(dir, only);
  const content = flattenCourse(course);
  const standard = measureStandard(content);
  console.log([...countLines(content), ...standardLines(standard, verbose), ''].join('\n'));
  refuseFaults([
    ...(only || faults.length > 0 ? faults : await clipFaults(dir, clips)),
    ...standard.misses.map((cause) => ({ file: '', item: '', cause })),
  ]);
  console.log('No faults.');
}

const command = contentCommand(
  'content:check',
  'Validates the course and prints its counts and guessing figures.',
)
  .option('--only <id...>', 'check just these modules and cases, without their audio')
  .option('--verbose', 'list the items behind each rule that is close to its limit or over it', false);
await runCommand(() => command.action(check).parseAsync());
