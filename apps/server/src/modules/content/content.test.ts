import { readdir, rm } from 'node:fs/promises';
import { audioKeysOf, contentOfDialogue, examListSchema, moduleListSchema } from '@stationsklar/core';
import { afterEach, describe, expect, test } from 'vitest';
import { TEST_LOGINS } from '../../../../../dev/test-accounts';
import { startApi } from '../../../test/api';
import { refusal, times } from '../../../test/client';
import { oneOfEach } from '../../../test/records';
import { SHARED_CLIP, smallCourse, soundOf, textOf } from '../../../test/small-course';
import { importCourse } from './import-course';

const api = await startApi();
const free = await api.login(TEST_LOGINS.free.email, TEST_LOGINS.free.password);
const premium = await api.login(TEST_LOGINS.premium.email, TEST_LOGINS.premium.password);

const { modules: [freeModule, lockedModule], cases: [examCase] } = smallCourse();
const { mediaDir } = api.context;
const load = (course) => importCourse(api.db, course, { contentDir: api.contentDir, mediaDir });
const listModules = async () => moduleListSchema.parse((await free.call('GET /modules')).body).modules;

afterEach(() => load(smallCourse()));

describe('reading', () => {
  test('the module list holds locked modules too, with the drills before the conversations', async () => {
    const modules = await listModules();
    expect(modules).toMatchObject([{ id: 'frei', isPremium: false }, { id: 'bezahlt', isPremium: true }]);
    expect(modules[1].audioBytes).toBe(audioKeysOf(lockedModule.content).map(soundOf).join('').length);
    expect(modules[1].activities.map(({ id, title, itemIds }) => [id, title, ...itemIds])).toEqual([
      ['bezahlt.flashcards', 'Karteikarten', 'bezahlt.card'],
      ['bezahlt.collocations', 'Nomen und Verb', 'bezahlt.verb'],
      ['bezahlt.register', 'Fachsprache und Alltagssprache', 'bezahlt.pair'],
      ['bezahlt.talk', 'Gespräch', 'bezahlt.talk.1'],
    ]);
  });

  test('the exam list is open to every account, and an exam is its bare dialogue', async () => {
    const { exams } = examListSchema.parse((await free.call('GET /exams')).body);
    expect(exams).toMatchObject([{ kind: 'exam1', caseTitle: 'Sturz' }, { kind: 'exam2' }]);
    expect((await premium.call(`GET /exams/${exams[1].id}`)).body).toEqual(examCase.parts[1]);
  });

  test.each([['gzip', 'gzip'], ['identity', null]])('content reaches a client that accepts %s', async (accepted, sent) => {
    const { body, headers } = await free.call('GET /modules/frei/content', undefined, { 'Accept-Encoding': accepted });
    expect(body).toEqual(freeModule.content);
    expect(headers.get('Content-Encoding')).toBe(sent);
  });

  test('the ETag is the listed version, and saves a download', async () => {
    const etag = `"${(await listModules())[0].contentVersion}"`;
    const fetchUnless = (held) => free.call('GET /modules/frei/content', undefined, { 'If-None-Match': held });
    expect((await fetchUnless('"older"')).headers.get('ETag')).toBe(etag);
    expect(await fetchUnless(etag)).toMatchObject({ status: 304, text: '' });
    expect(await fetchUnless(`W/${etag}`)).toMatchObject({ status: 304 });
  });

  test('a clip is immutable, and no shared cache may keep it', async () => {
    const { text, headers } = await free.call(`GET /media/${SHARED_CLIP}`);
    expect(text).toBe(soundOf(SHARED_CLIP));
    expect(headers.get('Content-Type')).toBe('audio/mpeg');
    expect(headers.get('Cache-Control')).toMatch(/^private.*immutable$/);
  });

  test('a clip is found by its key alone, never by a path', async () => {
    const [fileName] = await readdir(mediaDir);
    for (const key of [fileName, `.%2F${fileName}`, '%00']) {
      expect(await premium.call(`GET /media/${key}`)).toMatchObject(refusal('not_found'));
    }
  });

  test('a lost file is a 404 that names no path and is not cached', async () => {
    await rm(mediaDir, { recursive: true });
    const answer = await free.call(`GET /media/${SHARED_CLIP}`);
    expect(answer).toMatchObject(refusal('not_found'));
    expect(answer.text).not.toContain(mediaDir);
    expect(answer.headers.get('Cache-Control')).toBe('no-store');
  });

  test('a missing clip file is logged as a failure', async () => {
    await rm(mediaDir, { recursive: true, force: true });
    const { headers } = await free.call(`GET /media/${SHARED_CLIP}`);
    const findLogEntry = () => api.logLines.map((line) => JSON.parse(line)).find(({ reqId }) => reqId === headers.get('X-Request-Id'));
    await expect.poll(findLogEntry).toMatchObject({ msg: 'request failed', failure: { code: 'ENOENT' } });
  });
});

describe('locks', () => {
  const lockedClips = [lockedModule.content, ...examCase.parts.map(contentOfDialogue)].flatMap(audioKeysOf).filter((key) => key !== SHARED_CLIP);
  const lockedPaths = ['/modules/bezahlt/content', '/exams/fall.exam1', '/exams/fall.exam2', ...lockedClips.map((key) => `/media/${key}`)];

  test.each(lockedPaths)('%s opens with an entitlement alone', async (path) => {
    const { status, headers } = await premium.call(`GET ${path}`);
    expect(status).toBe(200);
    for (const variant of [{}, { Range: 'bytes=0-5' }, { 'If-None-Match': headers.get('ETag') ?? '*' }]) {
      expect(await free.call(`GET ${path}`, undefined, variant)).toMatchObject(refusal('locked'));
    }
  });

  test('no other route gives a free account locked text or the key of a locked clip', async () => {
    const paths = ['/modules', '/exams', '/modules/frei/content', '/modules/fall.exam1/content', '/exams/bezahlt', '/exams/bezahlt.talk', '/account/export'];
    const answers = await Promise.all([...paths.map((path) => free.call(`GET ${path}`)), free.call('PUT /sync', {})]);
    const seen = answers.map(({ text }) => text).join();
    expect(seen).toContain(textOf('frei'));
    for (const secret of [textOf('bezahlt'), textOf('fall'), ...lockedClips]) expect(seen).not.toContain(secret);
  });
});

describe('importing', () => {
  test('repeating an import changes nothing, even several times at once', async () => {
    const before = [await api.dumpTables(), await readdir(mediaDir)];
    await Promise.all(times(3, () => load(smallCourse())));
    expect([await api.dumpTables(), await readdir(mediaDir)]).toEqual(before);
  });

  test('the running server serves an edit, and only the edited module gets a new version', async () => {
    const before = await listModules();
    const edited = smallCourse();
    edited.modules[0].content.flashcards[0].term = 'Dekubitus';
    await load(edited);
    const after = await listModules();
    expect((await free.call('GET /modules/frei/content')).body).toEqual(edited.modules[0].content);
    expect(after[0].contentVersion).not.toBe(before[0].contentVersion);
    expect(after[1]).toEqual(before[1]);
  });

  test('removed content takes its clips with it and leaves progress alone', async () => {
    await free.sync(oneOfEach());
    await load({ modules: [lockedModule], cases: [] });
    expect(await free.call('GET /modules/frei/content')).toMatchObject(refusal('not_found'));
    expect(await readdir(mediaDir)).toHaveLength(audioKeysOf(lockedModule.content).length);
    expect(await free.sync()).toMatchObject(oneOfEach());
  });

  test.each([
    ['a missing clip', (course) => (course.modules[1].content.flashcards[0].audioKey = 'missing')],
    ['a row that the database refuses', (course) => course.cases.push(examCase)],
  ])('%s imports nothing', async (_fault, spoil) => {
    const before = await api.dumpTables();
    const course = smallCourse();
    course.modules[0].title = 'Neuer Titel';
    spoil(course);
    await expect(load(course)).rejects.toThrow();
    expect(await api.dumpTables()).toEqual(before);
    expect((await premium.call('GET /media/clip-bezahlt.card')).status).toBe(200);
  });
});
