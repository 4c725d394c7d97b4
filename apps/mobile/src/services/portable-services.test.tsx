import { expect, jest, test } from '@jest/globals';
import { addEventListener, configure } from '@react-native-community/netinfo';
import { createPortableServices } from './portable-services';

test("configures NetInfo to probe the API's health route", () => {
  createPortableServices('https://api.test');
  expect(configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.test/health' }),
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('maps the NetInfo state %j to isOnline %s', (netInfoState, expectedIsOnline) => {
  const listener = jest.fn();
  createPortableServices('https://api.test').watchConnection(listener);
  const [emitState] = jest.mocked(addEventListener).mock.lastCall;
  emitState(netInfoState);
  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});
