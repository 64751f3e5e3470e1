import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Banner from '../../../components/Banner';
import ConversationAvatar from '../../../components/ConversationAvatar';
import NavigationRow from '../../../components/NavigationRow';
import Sheet from '../../../components/Sheet';
import { getConversationTitle } from '../../../components/thread/messageLabels';
import { useErrorText } from '../../../hooks/useErrorText';
import { SPACING } from '../../../theme/metrics';

export default function BulkFailureSheet({ title, failures, onOpen, onClose }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();

  return (
    <Sheet title={title} onClose={onClose}>
      <Banner message={t('selection.failureHint')} style={styles.banner} />
      {failures.map(({ conversation, error }) => (
        <NavigationRow
          key={conversation.id}
          title={getConversationTitle(t, conversation)}
          subtitle={getErrorText(error)}
          leading={<ConversationAvatar conversation={conversation} size={40} />}
          onPress={() => onOpen(conversation)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
