import { describe, expect, onTestFinished, test } from 'vitest';
import { importCourse } from '../../../../server/src/modules/content/import-course';
import { times } from '../../../../server/test/client';
import { SHARED_CLIP, smallCourse, soundOf, writeClips } from '../../../../server/test/small-course';
import {
  createResponseGate,
  dropRequest,
  forwardRequest,
  interceptRoute,
  respondWith,
  returnPortalPage,
  returnServerError,
  truncateResponse,
} from '../../../test/networks';
import { failDiskAccess } from '../../../test/phone';
import { startServer } from '../../../test/server';
import { loadContent } from '../course/content';

const server = await startServer();
const FREE_CLIPS = ['clip-frei.card', 'clip-frei.talk', SHARED_CLIP];

async function publishCourse(course) {
  await writeClips(server.contentDir, course);
  await importCourse(server.db, course, { contentDir: server.contentDir, mediaDir: server.context.mediaDir });
}

/** For the current test, gives module `frei` one flashcard per entry of `overrides`. */
async function publishFlashcards(overrides) {
  const course = smallCourse();
  const { content } = course.modules[0];
  content.flashcards = overrides.map((fields) => ({ ...content.flashcards[0], ...fields }));
  await publishCourse(course);
  onTestFinished(() => publishCourse(smallCourse()));
}

const getLibrary = (phone) => phone.learner.library;
const getDownloadsState = (phone) => getLibrary(phone).downloads.state.getState();
const getPack = (phone, id) =>
  getLibrary(phone)
    .catalog.getState()
    .packs.find((pack) => pack.id === id);
const getPacks = (phone, ids) => ids.map((id) => getPack(phone, id));
const isComplete = (phone, id) =>
  getDownloadsState(phone).packVersions[id] === getPack(phone, id).contentVersion;
const getRequestedClips = (phone) =>
  phone.getRequests('GET /media').map(({ route }) => route.split('/').at(-1));
const enqueuePacks = (phone, ids) => getLibrary(phone).downloads.fetch(getPacks(phone, ids));
const removePacks = (phone, ids) => getLibrary(phone).downloads.remove(getPacks(phone, ids));

/** The cached pack ids and audio keys. */
function listCache({ files }) {
  const listMatches = (pattern) =>
    [...files.entries.keys()].flatMap((path) => pattern.exec(path)?.[1] ?? []).sort();
  return { texts: listMatches(/\/course\/(.+)\.json$/), clips: listMatches(/\/audio\/(.+)\.mp3$/) };
}

async function waitUntilIdle(phone) {
  await expect.poll(() => getDownloadsState(phone).progress, { interval: 5, timeout: 30_000 }).toEqual({});
}

async function downloadPacks(phone, ids) {
  enqueuePacks(phone, ids);
  await waitUntilIdle(phone);
}

async function registerPremiumPhone(downloadedIds = []) {
  const phone = await server.registerPhone();
  const { code } = await server.institution();
  await phone.learner.api({
    method: 'post',
    path: 'institution/redeem',
    json: { code },
    read: (response) => response.json(),
  });
  await getLibrary(phone).refresh();
  await downloadPacks(phone, downloadedIds);
  return phone;
}

async function restartAndResume(phone, network = forwardRequest) {
  Object.assign(phone, { network, requests: [] });
  await phone.restart();
  await phone.learner.catchUp();
  await waitUntilIdle(phone);
}

describe('after an offline launch', () => {
  async function launchOffline() {
    const phone = await registerPremiumPhone(['frei', 'fall.exam1']);
    await restartAndResume(phone, dropRequest);
    return phone;
  }

  test('a downloaded module and exam load', async () => {
    const phone = await launchOffline();
    const { dialogues } = await loadContent(getLibrary(phone).texts, getPacks(phone, ['frei', 'fall.exam1']));
    expect([...dialogues.keys()]).toEqual(['frei.talk', 'fall.exam1']);
  });

  test('a downloaded clip resolves to its local file', async () => {
    const phone = await launchOffline();
    const uri = await getLibrary(phone).clips.obtain(SHARED_CLIP);
    expect(await phone.files.readText(uri.replace('file:///', ''))).toBe(soundOf(SHARED_CLIP));
  });

  test('a pack that was not downloaded is reported as missing', async () => {
    const phone = await launchOffline();
    const { missing } = await loadContent(getLibrary(phone).texts, getPacks(phone, ['frei', 'bezahlt']));
    expect(missing).toEqual(getPacks(phone, ['bezahlt']));
  });

  test('loading only missing packs rejects with offline', async () => {
    const phone = await launchOffline();
    await expect(loadContent(getLibrary(phone).texts, getPacks(phone, ['bezahlt']))).rejects.toMatchObject({
      code: 'offline',
    });
  });
});

describe.each([
  ['a truncated response', truncateResponse],
  ['an empty response', respondWith('', 'audio/mpeg')],
  ['a 500 response', returnServerError],
  ['a captive portal page', returnPortalPage],
])('%s', (_name, network) => {
  test('does not replace the catalog', async () => {
    const phone = await registerPremiumPhone();
    const expected = new Map(phone.files.entries);
    await restartAndResume(phone, network);
    expect(phone.files.entries).toEqual(expected);
  });

  test.each([
    ['GET /modules/frei', []],
    ['GET /media', ['frei']],
  ])('to %s is not cached', async (route, texts) => {
    const phone = await registerPremiumPhone();
    phone.network = interceptRoute(route, network);
    await downloadPacks(phone, ['frei']);
    expect(listCache(phone)).toEqual({ texts, clips: [] });
  });

  test('leaves a download that the next launch completes', async () => {
    const phone = await registerPremiumPhone();
    phone.network = interceptRoute('GET /media', network);
    await downloadPacks(phone, ['frei']);
    expect(isComplete(phone, 'frei')).toBe(false);
    await restartAndResume(phone);
    expect(isComplete(phone, 'frei')).toBe(true);
    expect(listCache(phone).clips).toEqual(FREE_CLIPS);
  });
});

test('a locked pack does not block the next one', async () => {
  const phone = await server.registerPhone();
  await getLibrary(phone).refresh();
  await downloadPacks(phone, ['bezahlt', 'frei']);
  expect(listCache(phone)).toEqual({ texts: ['frei'], clips: FREE_CLIPS });
});

test('a resumed download requests only the missing clip', async () => {
  const phone = await registerPremiumPhone();
  const returnNotFound = respondWith('{"error":{"code":"not_found","message":""}}', 'application/json', 404);
  phone.network = interceptRoute('GET /media/clip-frei.talk', returnNotFound);
  await downloadPacks(phone, ['frei']);
  await restartAndResume(phone);
  expect(getRequestedClips(phone)).toEqual(['clip-frei.talk']);
  expect(phone.getRequests('GET /modules/frei')).toEqual([]);
});

test('a failed catalog write is retried at the next refresh', async () => {
  const phone = await server.registerPhone();
  phone.diskHook = failDiskAccess('write', 'catalog');
  await phone.learner.catchUp();
  phone.diskHook = null;
  await phone.learner.catchUp();
  await restartAndResume(phone, dropRequest);
  expect(getLibrary(phone).catalog.getState().packs).toHaveLength(4);
});

describe('changed content', () => {
  async function restartAfterContentChange(network?) {
    const phone = await registerPremiumPhone(['frei']);
    const oldPack = getPack(phone, 'frei');
    await publishFlashcards([{ term: 'Puls', audioKey: 'clip-puls' }]);
    await restartAndResume(phone, network);
    return { phone, oldPack };
  }

  test('is requested with the cached ETag', async () => {
    const { phone, oldPack } = await restartAfterContentChange();
    const etags = phone.getRequests('GET /modules/frei').map(({ headers }) => headers.get('if-none-match'));
    expect(etags).toEqual([`"${oldPack.contentVersion}"`]);
  });

  test('replaces exactly the changed clips', async () => {
    const { phone } = await restartAfterContentChange();
    expect(getRequestedClips(phone)).toEqual(['clip-puls']);
    expect(listCache(phone).clips).toEqual(['clip-frei.talk', 'clip-puls', SHARED_CLIP]);
  });

  test('is served from the cache after a 304', async () => {
    const { phone, oldPack } = await restartAfterContentChange();
    let response;
    phone.network = async (send) => (response = await send());
    const { flashcards } = await getLibrary(phone).texts.update(oldPack);
    expect(response.status).toBe(304);
    expect(flashcards[0].term).toBe('Puls');
  });

  test('leaves the old version usable while the update fails', async () => {
    const { phone } = await restartAfterContentChange(interceptRoute('GET /modules/frei', truncateResponse));
    const { flashcards } = await getLibrary(phone).texts.load(getPack(phone, 'frei'));
    expect(flashcards[0].audioKey).toBe('clip-frei.card');
    expect(listCache(phone).clips).toEqual(FREE_CLIPS);
  });
});

describe('removing a pack', () => {
  test('keeps the clips that another pack uses', async () => {
    const phone = await registerPremiumPhone(['frei', 'bezahlt']);
    await removePacks(phone, ['bezahlt']);
    await restartAndResume(phone);
    expect(listCache(phone)).toEqual({ texts: ['frei'], clips: FREE_CLIPS });
  });

  test('marks another pack for download if its text is unreadable', async () => {
    const phone = await registerPremiumPhone(['frei', 'bezahlt']);
    await phone.restart();
    phone.diskHook = failDiskAccess('read', 'course/frei');
    await removePacks(phone, ['bezahlt']);
    phone.diskHook = null;
    await restartAndResume(phone);
    expect(listCache(phone).clips).toEqual(FREE_CLIPS);
  });
});

describe('during a download', () => {
  const QUEUED_IDS = ['frei', 'fall.exam1', 'bezahlt'];

  /** Calls `interrupt` while the first clips of a 14-clip module are in flight. */
  async function interruptDownload(interrupt) {
    await publishFlashcards(times(12, (index) => ({ id: `card${index}`, audioKey: `clip-${index}` })));
    const phone = await registerPremiumPhone();
    const gate = createResponseGate();
    phone.network = interceptRoute('GET /media', gate.network);
    enqueuePacks(phone, QUEUED_IDS);
    await gate.reached;
    const interruption = interrupt(phone);
    gate.open();
    await interruption;
    await waitUntilIdle(phone);
    return phone;
  }

  test('the most recently requested pack preempts the active one', async () => {
    const phone = await interruptDownload((phone) => {
      enqueuePacks(phone, ['bezahlt']);
      getLibrary(phone).downloads.resume(getPacks(phone, QUEUED_IDS));
    });
    const expectedOrder = ['clip-bezahlt.card', 'clip-1', 'clip-fall.exam1'];
    expect(getRequestedClips(phone).filter((key) => expectedOrder.includes(key))).toEqual(expectedOrder);
  });

  test('a preempted pack completes without requesting a clip twice', async () => {
    const phone = await interruptDownload((phone) => enqueuePacks(phone, ['bezahlt']));
    expect(isComplete(phone, 'frei')).toBe(true);
    expect(getRequestedClips(phone).sort()).toEqual(listCache(phone).clips);
  });

  test('removing every pack empties the cache', async () => {
    const phone = await interruptDownload((phone) => removePacks(phone, QUEUED_IDS));
    expect(listCache(phone)).toEqual({ texts: [], clips: [] });
  });

  test('a pack that is removed and requested again completes', async () => {
    const phone = await interruptDownload((phone) => {
      removePacks(phone, ['frei']);
      enqueuePacks(phone, ['frei']);
    });
    expect(isComplete(phone, 'frei')).toBe(true);
    expect(listCache(phone).clips).toHaveLength(17);
  });
});
