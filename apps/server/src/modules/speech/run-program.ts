import { execFile } from 'node:child_process';

export type Command = [program: string, args: readonly (string | number)[], input?: string];

/** Starts a program with no shell in between, so that no text of the course can become a command. */
export function runProgram(...[program, args, input]: Command): Promise<string> {
  return new Promise((resolve, reject) => {
    const options = { maxBuffer: Infinity, env: { ...process.env, LC_ALL: 'C.UTF-8' } };
    const child = execFile(program, args.map(String), options, (error, stdout, stderr) => {
      if (!error) return resolve(stdout);
      const complaint = error.code === 'ENOENT' ? `${program} is not installed` : stderr.trim();
      reject(new Error(complaint || error.message));
    });
    // A program that ends before it reads is reported by its exit code.
    child.stdin?.on('error', () => undefined).end(input);
  });
}
