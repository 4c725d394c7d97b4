import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Starts a program with no shell in between, so that no text of the course can become a command. */
export async function runProgram(program: string, args: readonly (string | number)[]): Promise<string> {
  const { stdout } = await promisify(execFile)(program, args.map(String), { maxBuffer: Infinity });
  return stdout;
}
