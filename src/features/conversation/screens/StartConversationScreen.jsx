import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import FormLayout from '../../../components/FormLayout';
import LoadState from '../../../components/LoadState';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { selectIsOnline } from '../../../store/device/deviceSlice';
import { selectHasRole } from '../../../store/session/sessionSlice';
import { SPACING } from '../../../theme/metrics';
import NewEmailRow from '../components/email/NewEmailRow';
import RecipientFields from '../components/RecipientFields';
import { useRecipientChoice } from '../hooks/useRecipientChoice';
import TemplatePickerScreen from './TemplatePickerScreen';

export default function StartConversationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const isAdmin = useSelector((state) => selectHasRole(state, 'admin'));
  const contactId = route.params?.contactId;
  const choice = useRecipientChoice(contactId);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { pickerParams, channels } = choice;

  const hasOneOption = channels.length === 1 && choice.storedPhones.length <= 1 && !choice.needsTypedPhone;
  if (hasOneOption && choice.contact.id === contactId) {
    return <TemplatePickerScreen navigation={navigation} route={{ params: pickerParams }} />;
  }

  function chooseTemplate() {
    setHasSubmitted(true);
    if (pickerParams) {
      navigation.navigate('TemplatePicker', pickerParams);
    }
  }

  const notice = isOnline
    ? { tone: 'info', icon: 'information-circle-outline', message: t('startConversation.hint') }
    : { tone: 'warning', icon: 'cloud-offline-outline', message: t('errors.offline') };
  return (
    <Screen>
      <ScreenHeader title={t('startConversation.title')} onBack={navigation.goBack} />
      <NewEmailRow contact={choice.contact} />
      {channels.length === 0 || choice.isContactLoading ? (
        <LoadState
          query={choice.isContactLoading ? { status: 'loading' } : choice.channelQuery}
          emptyState={{
            icon: 'logo-whatsapp',
            title: t('startConversation.noChannelTitle'),
            message: t('startConversation.noChannelMessage'),
            action: isAdmin && {
              label: t('channelSetup.connect'),
              onPress: () => navigation.navigate('ConnectChannel'),
            },
          }}
        />
      ) : (
        <FormLayout
          horizontalPadding={0}
          footer={<Button label={t('templatePicker.title')} style={styles.inset} onPress={chooseTemplate} />}
        >
          <RecipientFields
            choice={choice}
            phoneErrorText={hasSubmitted && !pickerParams ? t('startConversation.invalidPhone') : undefined}
          />
          <Banner {...notice} style={styles.inset} />
        </FormLayout>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SPACING.lg },
});
