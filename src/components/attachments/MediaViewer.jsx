import { getAttachmentKind } from '@dostika/domain/attachments';
import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createTheme, ThemeContext, useTheme } from '../../theme/useTheme';
import EmptyState from '../EmptyState';
import IconButton from '../IconButton';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import UserText from '../UserText';
import { AttachmentContext } from './AttachmentContext';
import { getAttachmentTitle } from './attachmentLabels';
import { useAttachmentUri } from './useAttachmentUri';
import VideoPlayer from './VideoPlayer';

function ViewerContent({ attachment, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { uri, isLoading, hasFailed, retryLoad } = useAttachmentUri(attachment);

  if (isLoading) {
    return (
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} style={styles.fill} />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('loadState.errorTitle')}
        message={t('errors.unreachable')}
        action={{ label: t('common.retry'), onPress: retryLoad }}
      />
    );
  }
  if (getAttachmentKind(attachment) === 'video') {
    return <VideoPlayer attachment={attachment} uri={uri} onClose={onClose} />;
  }
  return (
    <Zoomable isDoubleTapEnabled style={styles.fill}>
      <Image
        accessibilityLabel={t('messageTypes.image')}
        source={{ uri }}
        cachePolicy="none"
        contentFit="contain"
        allowDownscaling={false}
        style={styles.media}
      />
    </Zoomable>
  );
}

/** Shows a photo with zoom, or plays a video, on black in both themes. */
export default function MediaViewer({ attachment, onClose }) {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const insets = useSafeAreaInsets();
  const { shareFile } = useContext(AttachmentContext);

  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <StatusBar style="light" />
      <ThemeContext value={createTheme({ isDark: true, direction })}>
        <GestureHandlerRootView style={styles.fill}>
          <Screen>
            <ScreenHeader
              actions={
                <IconButton icon="share-outline" label={t('attachments.share')} onPress={() => shareFile(attachment)} />
              }
              onBack={onClose}
            >
              <UserText role="heading" size="title" weight="semibold" numberOfLines={1}>
                {getAttachmentTitle(t, attachment)}
              </UserText>
            </ScreenHeader>
            <View style={[styles.content, { marginBottom: insets.bottom }]}>
              <ViewerContent attachment={attachment} onClose={onClose} />
            </View>
          </Screen>
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, overflow: 'hidden' },
  media: { width: '100%', height: '100%' },
});
