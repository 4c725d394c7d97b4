import { existsSync, statSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LineCounter, parseDocument, visit } from 'yaml';
import { z } from 'zod';
import type { CourseFault } from '../faults';

export type Located<T> = T & { file: string };

const SYSTEM_FILES = /^(\.|thumbs\.db$|desktop\.ini$)/i;
const byNumberAndName = new Intl.Collator('de', { numeric: true }).compare;

/** Reads the editor's files and collects their faults, so that one run reports them all. */
export class ContentDirectory {
  readonly faults: CourseFault[] = [];

  constructor(readonly dir: string) {}

  /** The names in a directory, which may be missing. */
  async list(directory: string): Promise<string[]> {
    const path = join(this.dir, directory, '/');
    const names = existsSync(path) ? await readdir(path) : [];
    return names.filter((name) => !SYSTEM_FILES.test(name)).sort(byNumberAndName);
  }

  async read<T>(file: string, schema: z.ZodType<T>): Promise<T | undefined> {
    const data = await this.parse(file);
    return data === undefined ? undefined : this.validate(file, schema, data);
  }

  /** The valid items of the list in `file`. The file may be missing, but an empty one is a fault. */
  async readItems<T>(file: string, schema: z.ZodType<T>): Promise<Located<T>[]> {
    if (!existsSync(join(this.dir, file))) return [];
    const entries = (await this.read(file, z.array(z.unknown()))) ?? [];
    return entries.flatMap((entry, index) => {
      const item = this.validate(file, schema, entry, [nameOf(entry, index)]);
      return item ? [{ ...item, file }] : [];
    });
  }

  fault(file: string, item: string, cause: string): void {
    this.faults.push({ file, item, cause });
  }

  private async parse(file: string): Promise<unknown> {
    const path = join(this.dir, file);
    if (!existsSync(path)) return this.fault(file, '', 'is missing');
    if (statSync(path).isDirectory()) return this.fault(file, '', 'must be a file, not a directory');
    const source = plainText(await readFile(path));
    if (source.includes('\uFFFD')) return this.fault(file, '', 'must be saved as UTF-8');

    const lineCounter = new LineCounter();
    const lineAt = (offset = 0): string => `line ${lineCounter.linePos(offset).line}`;
    const document = parseDocument(source, { lineCounter, prettyErrors: false });
    // One slip of syntax sets off many errors, and only the first points at it.
    const [error] = document.errors;
    if (error)
      return this.fault(
        file,
        lineAt(error.pos[0]),
        SYNTAX_CAUSES[error.code] ?? `${error.message}. ${SYNTAX_HINT}`,
      );

    const known = this.faults.length;
    visit(document, {
      Alias: (_, { range }) =>
        this.fault(file, lineAt(range?.[0]), 'a text that starts with "*" needs quotes'),
      Scalar: (_, { type, value, comment, range }) => {
        if (type === 'PLAIN' && typeof value === 'string' && comment !== undefined)
          this.fault(
            file,
            lineAt(range?.[0]),
            '" #" cuts the text short; quote it, or give a comment its own line',
          );
      },
    });
    return this.faults.length > known ? undefined : document.toJS();
  }

  private validate<T>(
    file: string,
    schema: z.ZodType<T>,
    data: unknown,
    within: string[] = [],
  ): T | undefined {
    const result = schema.safeParse(data, { error: causeOf });
    for (const { path, message } of result.error?.issues ?? [])
      this.fault(file, [...within, ...trail(data, path)].join(' › '), message);
    return result.data;
  }
}

/** Drops a byte-order mark, and evens out umlauts, line ends and the no-break spaces of pasted text. */
function plainText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes).normalize('NFC').replace(/\r\n?/g, '\n').replaceAll('\u00a0', ' ');
}

const SYNTAX_HINT = 'Write "key: value" on one line, and indent with spaces, not tabs';
const SYNTAX_CAUSES: Partial<Record<string, string>> = {
  DUPLICATE_KEY: 'this key stands twice',
  BLOCK_AS_IMPLICIT_KEY: 'a text that holds ": " needs quotes, or the next line is indented too far',
};

const TYPE_CAUSES: Partial<Record<string, string>> = {
  string: 'must be text; put it in quotes',
  number: 'must be a number, without quotes or a unit',
  int: 'must be a whole number',
  array: 'must be a list',
  object: 'must be a set of keys and values',
};

const causeOf: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined) return 'is missing';
  if (issue.input === null) return 'is empty';
  if (issue.code === 'unrecognized_keys') return `unknown key "${issue.keys.join('", "')}"`;
  if (issue.code === 'invalid_value') return `"${issue.input}" is none of ${issue.values.join(', ')}`;
  return issue.code === 'invalid_type' ? TYPE_CAUSES[issue.expected] : undefined;
};

const childOf = (data: unknown, key: PropertyKey): unknown => Reflect.get(Object(data), key);

function nameOf(entry: unknown, index: number): string {
  const id = childOf(entry, 'id');
  return typeof id === 'string' ? id : `no. ${index + 1}`;
}

/** Names a value as an editor would look for it: `turns.2.options.1.mark` is `beginn › b › mark`. */
function trail(data: unknown, [key, ...rest]: PropertyKey[]): string[] {
  if (key === undefined) return [];
  const child = childOf(data, key);
  if (typeof key === 'number') return [nameOf(child, key), ...trail(child, rest)];
  const leadsToId = typeof rest[0] === 'number' && childOf(childOf(child, rest[0]), 'id') !== undefined;
  return [...(leadsToId ? [] : [String(key)]), ...trail(child, rest)];
}
