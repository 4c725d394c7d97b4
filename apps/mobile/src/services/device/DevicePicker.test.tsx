import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openDialogs } from '../../../test/native/date-time-picker';
import { DevicePicker } from './DevicePicker';

const androidDriver = {
  getOpenPickers: () => openDialogs.map((dialog) => dialog.options),
  selectValue: (mode, timestamp) =>
    act(async () => openDialogs[0].resolve({ action: `${mode}SetAction`, timestamp })),
  cancelPicker: () => act(async () => openDialogs[0].resolve({ action: 'dismissedAction' })),
};

const iosDriver = {
  getOpenPickers: () => screen.UNSAFE_getAllByType('RNDateTimePicker').map((picker) => picker.props),
  selectValue(_mode, timestamp) {
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent: { timestamp } });
    fireEvent.press(screen.getByRole('button', { name: 'Übernehmen' }));
  },
  cancelPicker: () => fireEvent.press(screen.getByRole('button', { name: 'Schließen' })),
};

const driver = Platform.OS === 'android' ? androidDriver : iosDriver;

const TODAY = new Date(2027, 0, 7);
const onClose = jest.fn();

function createPicker(props) {
  return (
    <DevicePicker
      mode="date"
      title="Wann?"
      value={new Date(TODAY)}
      onClose={(value) => onClose(value)}
      {...props}
    />
  );
}

async function renderPicker(props) {
  render(createPicker(props));
  // Flushes the asynchronous font load of the panel's icon.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

test.each(['date', 'time'])('passes the selected %s to onClose', async (mode) => {
  const selectedValue = new Date(2027, 1, 6, 7, 30);
  await renderPicker({ mode });
  await driver.selectValue(mode, selectedValue.getTime());
  expect(onClose.mock.calls).toEqual([[selectedValue]]);
});

test('passes null to onClose when cancelled', async () => {
  await renderPicker();
  await driver.cancelPicker();
  expect(onClose.mock.calls).toEqual([[null]]);
});

test('passes the minimum date to the native picker', async () => {
  await renderPicker({ minimum: TODAY });
  expect(driver.getOpenPickers()).toMatchObject([{ minimumDate: TODAY.getTime() }]);
});

test('does not reopen on a re-render', async () => {
  await renderPicker();
  screen.rerender(createPicker());
  expect(driver.getOpenPickers()).toHaveLength(1);
});
