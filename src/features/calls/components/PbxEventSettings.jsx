import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCopyText } from '../../../hooks/useCopyText';
import { runOperation } from '../../../store/operations/runOperation';
import { MONOSPACE_FONT } from '../../../theme/fonts';
import SheetBody from './SheetBody';

/** The address and secret with which the PBX reports incoming calls. */
export default function PbxEventSettings({ settings: { eventUrl, hasEventSecret }, onChange }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const copyText = useCopyText();
  const [isConfirming, setIsConfirming] = useState(false);
  const [newSecret, setNewSecret] = useState(null);

  const rotation = useAsyncAction(async () => {
    setIsConfirming(false);
    const { secret } = await dispatch(runOperation('rotatePbxSecret'));
    setNewSecret(secret);
    onChange();
  });
  const secretAction = hasEventSecret
    ? { label: t('phoneSystem.replaceSecret'), onPress: () => setIsConfirming(true) }
    : { label: t('phoneSystem.createSecret'), onPress: rotation.runAction };

  return (
    <>
      <ListRow
        icon="link-outline"
        title={t('phoneSystem.eventUrl')}
        subtitle={eventUrl}
        trailing={<Icon name="copy-outline" size={18} color="textSecondary" />}
        onPress={() => copyText(eventUrl)}
      />
      <ListRow
        icon="key-outline"
        title={t('phoneSystem.secret')}
        subtitle={hasEventSecret ? t('phoneSystem.secretStored') : t('phoneSystem.secretMissing')}
        trailing={<Button variant="text" isPending={rotation.isPending} {...secretAction} />}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="key-outline"
          title={t('phoneSystem.replaceSecretTitle')}
          message={t('phoneSystem.replaceSecretMessage')}
          confirmLabel={t('phoneSystem.replaceSecret')}
          onConfirm={rotation.runAction}
          onCancel={() => setIsConfirming(false)}
        />
      )}
      {newSecret && (
        <Sheet title={t('phoneSystem.secret')} onClose={() => setNewSecret(null)}>
          <SheetBody>
            <Banner tone="warning" icon="eye-outline" message={t('phoneSystem.secretShownOnce')} />
            <AppText selectable size="title" textDirection="ltr" style={MONOSPACE_FONT}>
              {newSecret}
            </AppText>
            <Button icon="copy-outline" label={t('phoneSystem.copySecret')} onPress={() => copyText(newSecret)} />
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
