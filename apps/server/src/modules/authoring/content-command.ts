import { Command } from 'commander';
import { CourseError } from './faults';

export function contentCommand(name: string, description: string): Command {
  return new Command(name).description(description).option('--dir <folder>', 'the content folder', 'content');
}

/** Shows an editor the faults of the course without a stack trace. */
export async function runContentCommand(command: Command): Promise<void> {
  try {
    await command.parseAsync();
  } catch (error) {
    if (!(error instanceof CourseError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
