import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppThemeContext } from '../context/AppThemeContext';
import { buildColors } from '../theme';
import { Sheet } from './Sheet';

const THEME = { direction: 'ltr', language: 'en', colors: buildColors('light', 'indigo') };

const finishAnimations = () => act(() => jest.advanceTimersByTime(500));
const tapClose = () => fireEvent.press(screen.getByRole('button', { name: 'Close' }));

function openSheet() {
  const onClose = jest.fn();
  render(
    <AppThemeContext value={THEME}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <Sheet title="Title" onClose={onClose} />
      </SafeAreaInsetsContext>
    </AppThemeContext>,
  );
  finishAnimations();
  return onClose;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('two taps on Close call onClose once', () => {
  const onClose = openSheet();

  tapClose();
  tapClose();
  finishAnimations();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet that unmounts during its exit animation does not call onClose', () => {
  const onClose = openSheet();
  tapClose();

  screen.unmount();
  finishAnimations();

  expect(onClose).not.toHaveBeenCalled();
});
