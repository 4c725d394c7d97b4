import { emailSchema, readTypedDay, type Day } from '@stationsklar/core';
import { Command, InvalidArgumentError } from 'commander';
import type { Database } from '../db/database';
import {
  createInstitution,
  getInstitution,
  listInstitutions,
  normalizeName,
  randomCode,
  updateInstitution,
  type InstitutionUsage,
} from '../modules/access/institutions';
import { removeMember } from '../modules/access/seats';
import { readStorageSettings } from '../settings';
import { runCommand } from './run-command';
import { withDatabase } from './with-database';

interface Terms {
  name: string;
  seats: number;
  until: Day;
}

const MAX_SEATS = 1_000_000;
const DAY_PROBLEMS = {
  unreadable: 'Write the day as 2027-12-31 or 31.12.2027.',
  ambiguous: 'Day and month could be swapped. Write the day as 2027-12-31.',
  no_such_day: 'The calendar has no such day. Write the day as 2027-12-31 or 31.12.2027.',
};

function parseDay(text: string): Day {
  const typed = readTypedDay(text);
  if ('problem' in typed) throw new InvalidArgumentError(DAY_PROBLEMS[typed.problem]);
  return typed.day;
}

function parseSeats(text: string): number {
  if (/^\s*[1-9]\d*\s*$/.test(text) && Number(text) <= MAX_SEATS) return Number(text);
  throw new InvalidArgumentError(`Give a number from 1 to ${MAX_SEATS}, in digits only.`);
}

function parseName(text: string): string {
  const name = normalizeName(text);
  if (/^\P{Cc}{1,120}$/u.test(name)) return name;
  throw new InvalidArgumentError('A name has 1 to 120 printable characters.');
}

function print({ id, name, seats, seatsUsed, licenceEnd, expiresAt, code }: InstitutionUsage): void {
  const term = `${expiresAt < new Date() ? 'ended' : 'until'} ${licenceEnd}`;
  console.log(`${id}  ${name}: ${seatsUsed} of ${seats} seats taken, ${term}, code ${code}`);
}

const connected = (work: (db: Database) => Promise<void>): Promise<void> =>
  withDatabase(readStorageSettings().DATABASE_URL, work);

const program = new Command('institution').description('Manages the institutions that buy seats.');

program
  .command('create')
  .description('add an institution and print its code')
  .requiredOption('--name <name>', 'the name that its members see', parseName)
  .requiredOption('--seats <number>', 'how many accounts may join', parseSeats)
  .requiredOption('--until <day>', 'the last day of the licence', parseDay)
  .action(({ name, seats, until }: Terms) =>
    connected(async (db) => {
      const code = randomCode();
      await createInstitution(db, { name, seats, licenceEnd: until, code });
      print(await getInstitution(db, code));
    }),
  );

program
  .command('list')
  .description('print every institution')
  .action(() => connected(async (db) => (await listInstitutions(db)).forEach(print)));

program
  .command('update')
  .description('rename, resize or renew an institution, or replace its code')
  .argument('<institution>', 'its code, name or id')
  .option('--name <name>', 'a new name', parseName)
  .option('--seats <number>', 'a new number of seats', parseSeats)
  .option('--until <day>', 'a new last day', parseDay)
  .option('--new-code', 'replace the code; the members stay')
  .action((reference: string, options: Partial<Terms> & { newCode?: true }, command: Command) => {
    if (Object.keys(options).length === 0)
      command.error('error: give --name, --seats, --until or --new-code');
    const { name, seats, until, newCode } = options;
    return connected(async (db) => {
      const { id } = await getInstitution(db, reference);
      await updateInstitution(db, id, { name, seats, licenceEnd: until, code: newCode && randomCode() });
      print(await getInstitution(db, id));
    });
  });

program
  .command('remove-member')
  .description("free a member's seat; her account and progress stay")
  .argument('<institution>', 'its code, name or id')
  .argument('<email>', "the member's email")
  .action((reference: string, email: string) =>
    connected(async (db) => {
      const institution = await getInstitution(db, reference);
      await removeMember(db, institution, emailSchema.safeParse(email).data ?? email);
      print(await getInstitution(db, institution.id));
    }),
  );

await runCommand(() => program.parseAsync());
