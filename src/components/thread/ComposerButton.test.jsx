import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createTheme, ThemeContext } from '../../theme/useTheme';
import ComposerButton from './ComposerButton';

const THEME = createTheme({ isDark: false, direction: 'ltr' });

function ThemeWrapper({ children }) {
  return <ThemeContext value={THEME}>{children}</ThemeContext>;
}

jest.useFakeTimers();

test.each([
  [200, 0],
  [500, 1],
])('a tap %i ms after Send became the microphone starts %i recordings', (delayMs, expectedCount) => {
  const onRecord = jest.fn();
  render(<ComposerButton icon="send" label="Send" />, { wrapper: ThemeWrapper });
  screen.rerender(<ComposerButton ignoresDoubleTap icon="mic" label="Record" onPress={onRecord} />);
  act(() => jest.advanceTimersByTime(delayMs));

  fireEvent.press(screen.getByRole('button'));

  expect(onRecord).toHaveBeenCalledTimes(expectedCount);
});
