import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';

const proxyAddressSchema = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')])
  .refine((address) => !address.endsWith('/0'), 'must not hold a subnet with prefix length 0');
const PORT_RANGE = 'must be a whole number from 0 to 65535';
const ENCODING_HINT = 'with user and password percent-encoded';

function isPostgresUrl(url: string): boolean {
  // Unlike `URL`, pg accepts a user without a host, for Unix sockets.
  return /^postgres(ql)?:\/\/\S+$/.test(url) && URL.canParse(url.replace('@/', '@localhost/'));
}

const SETTINGS = z.object({
  DATABASE_URL: z
    .string()
    .refine(isPostgresUrl, `must look like postgres://user:password@host:5432/database, ${ENCODING_HINT}`),
  JWT_SECRET: z.string().min(32, 'must have 32 characters or more'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: `must look like smtps://user:password@host:465, ${ENCODING_HINT}`,
  }),
  MAIL_FROM: z
    .string()
    .regex(/^([^<>\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/, 'must be an address, or Name <address>'),
  PORT: z.coerce.number(PORT_RANGE).int(PORT_RANGE).min(0, PORT_RANGE).max(65_535, PORT_RANGE).default(4000),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.literal('localhost')], 'must be an IP address or localhost')
    .default('127.0.0.1'),
  MEDIA_DIR: z
    .string()
    .default('media')
    .transform((dir) => resolve(dir)),
  TRUST_PROXY: z
    .union(
      [
        z.string().regex(/^\d+$/).transform(Number),
        z
          .string()
          .transform((list) => list.split(/[\s,]+/))
          .pipe(z.array(proxyAddressSchema)),
      ],
      'must be the number of proxies in front of the server, or a list of their addresses',
    )
    .default(0),
});
export type Settings = z.infer<typeof SETTINGS>;

export function readServerSettings(): Settings {
  return read(SETTINGS);
}

/** What the commands need. They send no mail and sign no token. */
export function readStorageSettings(): Pick<Settings, 'DATABASE_URL' | 'MEDIA_DIR'> {
  return read(SETTINGS.pick({ DATABASE_URL: true, MEDIA_DIR: true }));
}

/** Reads the environment, then `.env`. The error has one line for each wrong setting, and never its value. */
function read<T>(schema: z.ZodType<T>): T {
  if (existsSync('.env')) process.loadEnvFile();
  const given = Object.fromEntries(
    Object.entries(process.env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${given[name] ? message : 'is not set'}.`;
  });
  throw new Error([...new Set(lines)].join('\n'));
}
