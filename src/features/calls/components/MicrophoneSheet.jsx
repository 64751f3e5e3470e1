import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import SheetBody from './SheetBody';

export default function MicrophoneSheet({ onClose }) {
  const { t } = useTranslation();
  const openSettings = useAsyncAction(async () => {
    await Linking.openSettings();
    onClose();
  });

  return (
    <Sheet title={t('calls.microphoneTitle')} onClose={onClose}>
      <SheetBody>
        <Banner tone="warning" icon="mic-off-outline" message={t('calls.microphoneDenied')} />
        <Button label={t('common.openSettings')} onPress={openSettings.runAction} />
      </SheetBody>
    </Sheet>
  );
}
