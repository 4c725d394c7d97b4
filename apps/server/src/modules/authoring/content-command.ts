import { Command } from 'commander';

export function contentCommand(name: string, description: string): Command {
  return new Command(name).description(description).option('--dir <folder>', 'the content folder', 'content');
}
