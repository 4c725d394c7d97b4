import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Page } from './Screen';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 59, right: 1, bottom: 34, left: 2 };
const KEYBOARD_HEIGHT = 300;

function renderPage({ tabBarHeight } = {}) {
  render(
    <SafeAreaProvider initialMetrics={{ frame: FRAME, insets: INSETS }}>
      <BottomTabBarHeightContext value={tabBarHeight}>
        <Page />
      </BottomTabBarHeightContext>
    </SafeAreaProvider>,
  );
}

const getContentView = () => screen.root.find((node) => node.type === 'View' && node.props.role === 'main');

test('pads the content by the safe area insets', () => {
  renderPage();
  expect(getContentView()).toHaveStyle({
    paddingTop: 59,
    paddingRight: 1,
    paddingBottom: 34,
    paddingLeft: 2,
  });
});

test('leaves the bottom inset to the tab bar', () => {
  renderPage({ tabBarHeight: 90 });
  expect(getContentView()).toHaveStyle({ paddingBottom: 0 });
});

// An edge-to-edge Android window is not resized for the keyboard, so both platforms need the padding.
test('pads the page by the keyboard height', async () => {
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  const endCoordinates = { screenY: FRAME.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  renderPage();
  await act(async () =>
    fireEvent(screen.root, 'layout', { persist: jest.fn(), nativeEvent: { layout: FRAME } }),
  );
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
  expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});
