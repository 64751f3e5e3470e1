import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../i18n/createI18n';
import { createTheme, ThemeContext } from '../../theme/useTheme';
import { AttachmentContext } from './AttachmentContext';
import VideoPlayer from './VideoPlayer';

const VIDEO = { id: 'clip', mime: 'video/webm' };

function renderPlayer({ isInCall }) {
  const player = { status: 'loading', addListener: jest.fn(() => ({ remove: jest.fn() })) };
  const shareFile = jest.fn();
  const onClose = jest.fn();
  useVideoPlayer.mockReturnValue(player);
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ThemeContext value={createTheme({ isDark: true, direction: 'ltr' })}>
        <AttachmentContext value={{ isInCall, shareFile }}>
          <VideoPlayer attachment={VIDEO} uri="file:///clip.webm" onClose={onClose} />
        </AttachmentContext>
      </ThemeContext>
    </I18nextProvider>,
  );
  return { player, shareFile, onClose };
}

test('a video that the system cannot decode offers the share sheet', async () => {
  const { player, shareFile } = renderPlayer({ isInCall: false });
  const [, handleStatusChange] = player.addListener.mock.calls.find(([eventName]) => eventName === 'statusChange');

  await act(async () => handleStatusChange({ status: 'error' }));
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(shareFile).toHaveBeenCalledWith(VIDEO);
});

test('a call closes the player', () => {
  expect(renderPlayer({ isInCall: true }).onClose).toHaveBeenCalled();
});
