import { randomInt } from 'node:crypto';
import { INSTITUTION_CODE_LENGTH, typedCodeSchema } from '@stationsklar/core';
import { eq, getTableColumns } from 'drizzle-orm';
import { inTransaction, type Database } from '../../db/database';
import { institutions, memberships, type Institution } from '../../db/schema/access';
import { Refusal } from '../../failures';
import { countSeatsUsed } from './seats';

export type Licence = Pick<Institution, 'name' | 'code' | 'seats' | 'licenceEnd'>;
export type InstitutionUsage = Institution & { seatsUsed: number };

// Leaves out what is mistaken on a whiteboard: 0 O Q, 1 I L, 2 Z, 5 S, 8 B and U V.
const CODE_ALPHABET = 'ACDEFGHJKMNPRTWXY34679';

export function randomCode(): string {
  return Array.from({ length: INSTITUTION_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

export function normalizeName(name: string): string {
  return name.normalize().replace(/\s+/g, ' ').trim();
}

export async function createInstitution(db: Database, licence: Licence): Promise<void> {
  await db.insert(institutions).values(licence);
}

export function listInstitutions(db: Database): Promise<InstitutionUsage[]> {
  const seatsUsed = db.$count(memberships, eq(memberships.institutionId, institutions.id));
  return db
    .select({ ...getTableColumns(institutions), seatsUsed })
    .from(institutions)
    .orderBy(institutions.name);
}

/** Finds an institution by its id, code or name, as an operator types them. */
export async function getInstitution(db: Database, reference: string): Promise<InstitutionUsage> {
  const normalizedReference = normalizeName(reference).toLowerCase();
  const typedCode = typedCodeSchema.safeParse(reference).data;
  const [match, another] = (await listInstitutions(db)).filter(
    ({ id, code, name }) => code === typedCode || [id, name.toLowerCase()].includes(normalizedReference),
  );
  if (!match) throw new Refusal('unknown', `No institution has the id, code or name "${reference}".`);
  if (another) throw new Refusal('invalid_request', `"${reference}" fits several institutions. Give the id.`);
  return match;
}

export function updateInstitution(db: Database, id: string, changes: Partial<Licence>): Promise<void> {
  return inTransaction(db, async (tx) => {
    // The update comes first, because its lock keeps new members out while they are counted.
    await tx.update(institutions).set(changes).where(eq(institutions.id, id));
    const seatsUsed = await countSeatsUsed(tx, id);
    if (changes.seats !== undefined && changes.seats < seatsUsed) {
      throw new Refusal(
        'no_seats',
        `${seatsUsed} seats are taken. Remove members before going down to ${changes.seats}.`,
      );
    }
  });
}
