import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import FloatingButton from '../../../components/FloatingButton';

function NewConversationButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <FloatingButton
      icon="create-outline"
      label={t('startConversation.title')}
      onPress={() => navigation.navigate('StartConversation')}
    />
  );
}

export default memo(NewConversationButton);
