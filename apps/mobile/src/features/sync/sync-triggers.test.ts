import { createElement } from 'react';
import { act, create } from 'react-test-renderer';
import { expect, onTestFinished, test, vi } from 'vitest';
import { dropRequest, forwardRequest } from '../../../test/networks';
import { startServer } from '../../../test/server';
import { onForeground } from '../../lib/foreground';
import { ServicesContext } from '../../services/services';
import { LearnerProvider } from '../learner/LearnerProvider';

// These two modules import react-native, which Vitest cannot load.
vi.mock('../../lib/foreground', () => ({ onForeground: vi.fn(() => () => undefined) }));
vi.mock('../records/SaveFailureNotice', () => ({ SaveFailureNotice: () => null }));
vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);

const server = await startServer();

/** Mounts `LearnerProvider`, as the app does at launch and at sign-in. Returns the listeners it registered. */
async function mountProvider({ learner }) {
  const watchConnection = vi.fn(() => () => undefined);
  const provider = createElement(LearnerProvider, { learner });
  const renderer = await act(() =>
    create(createElement(ServicesContext, { value: { watchConnection } }, provider)),
  );
  onTestFinished(() => act(() => renderer.unmount()));
  return { emitForeground: onForeground.mock.lastCall[0], emitConnection: watchConnection.mock.lastCall[0] };
}

test('a launch or sign-in starts a sync', async () => {
  const phone = await server.registerPhone();
  const flush = vi.spyOn(phone.learner.sync, 'flush');
  await mountProvider(phone);
  expect(flush).toHaveBeenCalledOnce();
});

test('returning to the foreground starts a sync', async () => {
  const phone = await server.registerPhone();
  const { emitForeground } = await mountProvider(phone);
  const flush = vi.spyOn(phone.learner.sync, 'flush');
  emitForeground();
  expect(flush).toHaveBeenCalledOnce();
});

test('a reconnect starts a sync without waiting for the back-off', async () => {
  const phone = await server.registerPhone();
  phone.network = dropRequest;
  const { emitConnection } = await mountProvider(phone);
  await phone.sync();
  phone.network = forwardRequest;
  const flush = vi.spyOn(phone.learner.sync, 'flush');
  emitConnection(true);
  expect(flush).toHaveBeenCalledOnce();
});
