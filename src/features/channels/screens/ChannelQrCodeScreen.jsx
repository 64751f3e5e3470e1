import { MAX_QR_MESSAGE_LENGTH, qrMessageSchema } from '@dostika/domain/channelSetup';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import * as z from 'zod/mini';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import FormTextField from '../../../components/FormTextField';
import QrCodeCard from '../../../components/QrCodeCard';
import RecordForm from '../../../components/RecordForm';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCopyText } from '../../../hooks/useCopyText';
import { useOperationForm } from '../../../hooks/useOperationForm';
import { useToast } from '../../../hooks/useToast';
import { shareQrImage } from '../../../store/channels/channelThunks';
import { runOperation } from '../../../store/operations/runOperation';
import { SPACING } from '../../../theme/metrics';

const formSchema = z.object({ message: qrMessageSchema });

export default function ChannelQrCodeScreen({ channel: { id: channelId, qrCode } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const copyText = useCopyText();
  const showToast = useToast();
  const svgRef = useRef(null);
  const savedMessage = qrCode?.message ?? t('channelQr.defaultMessage');
  const { control, saving, submitForm } = useOperationForm({
    schema: formSchema,
    defaultValues: { message: savedMessage },
    createRequest: ({ message }) => runOperation('saveChannelQrCode', { channelId, message }),
    onSaved: () => showToast(t('people.saved')),
  });
  const isDirty = useWatch({ control, name: 'message' }).trim() !== savedMessage;
  const sharing = useAsyncAction((pngBase64) => dispatch(shareQrImage(pngBase64)));

  return (
    <RecordForm
      title={t('channelQr.title')}
      submitLabel={qrCode ? t('common.save') : t('channelQr.create')}
      saving={saving}
      isDirty={isDirty}
      onSubmit={submitForm}
    >
      <AppText color="textSecondary">{t('channelQr.introduction')}</AppText>
      {qrCode && (
        <>
          <QrCodeCard value={qrCode.url} label={t('channelQr.title')} svgRef={svgRef} />
          <View style={styles.buttons}>
            <Button
              variant="tonal"
              icon="share-outline"
              label={t('attachments.share')}
              style={styles.button}
              onPress={() => svgRef.current.toDataURL(sharing.runAction)}
            />
            <Button
              variant="tonal"
              icon="link-outline"
              label={t('channelQr.copyLink')}
              style={styles.button}
              onPress={() => copyText(qrCode.url)}
            />
          </View>
        </>
      )}
      <FormTextField
        multiline
        control={control}
        name="message"
        label={t('channelQr.message')}
        hint={t('channelQr.messageHint', { limit: MAX_QR_MESSAGE_LENGTH })}
      />
    </RecordForm>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
