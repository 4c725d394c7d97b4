import { customType, timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

export const instant = (): PgTimestampBuilderInitial<''> => timestamp({ withTimezone: true });

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Compares as JavaScript compares ASCII strings, whatever the database's locale. */
export const asciiText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });
