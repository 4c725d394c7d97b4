import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getScheduledRequests, notificationDevice } from '../../../test/native/expo-notifications';
import {
  advanceTime,
  emitForegroundEvent,
  launchSignedInApp,
  openSettings,
  pressButton,
  pressControl,
} from '../../../test/rendered-app';
import { deviceReminders } from '../../services/device/device-reminders';

const DEFAULT_SCHEDULE = [{ trigger: { hour: 19, minute: 0 } }];

const toggleReminder = () => pressControl('switch', 'Tägliche Erinnerung');

async function launchAndEnableReminder() {
  await launchSignedInApp();
  await openSettings();
  await toggleReminder();
}

test('enabling the reminder schedules it for 19:00', async () => {
  await launchAndEnableReminder();
  expect(getScheduledRequests()).toMatchObject(DEFAULT_SCHEDULE);
});

test('disabling the reminder cancels it', async () => {
  await launchAndEnableReminder();
  await screen.findByText('19:00 Uhr');
  await toggleReminder();
  expect(getScheduledRequests()).toEqual([]);
});

test('the reminder stays scheduled when the root component unmounts', async () => {
  await launchAndEnableReminder();
  screen.unmount();
  await advanceTime(0);
  expect(getScheduledRequests()).toMatchObject(DEFAULT_SCHEDULE);
});

test('signing out cancels the reminder', async () => {
  await launchAndEnableReminder();
  await pressButton('Zurück');
  await pressButton('Abmelden');
  await screen.findByRole('button', { name: 'Konto erstellen' });
  expect(getScheduledRequests()).toEqual([]);
});

test('a revoked permission cancels the reminder on the next foreground event', async () => {
  await launchAndEnableReminder();
  notificationDevice.isGranted = false;
  await emitForegroundEvent();
  expect(getScheduledRequests()).toEqual([]);
});

test('a failed schedule call is retried on the next foreground event', async () => {
  const scheduleSpy = jest
    .spyOn(deviceReminders, 'schedule')
    .mockRejectedValue(new Error('Scheduling failed'));
  await launchAndEnableReminder();
  expect(getScheduledRequests()).toEqual([]);
  scheduleSpy.mockRestore();
  await emitForegroundEvent();
  expect(getScheduledRequests()).toMatchObject(DEFAULT_SCHEDULE);
});

test('a denied permission offers the system settings', async () => {
  notificationDevice.grantsOnRequest = false;
  await launchAndEnableReminder();
  await pressButton('Systemeinstellungen öffnen');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
