import { MAX_NOTE_LENGTH } from '@dostika/domain/schemas';
import { getTicketActivityPath } from '@dostika/domain/tickets';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import Composer from '../../../components/thread/Composer';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDraft } from '../../../hooks/useDraft';
import { addTicketComment } from '../../../store/tickets/ticketThunks';
import { useTheme } from '../../../theme/useTheme';

export default function CommentComposer({ ticketId }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { text, setText, submitDraft } = useDraft(getTicketActivityPath(ticketId));
  const sending = useAsyncAction(() => submitDraft((body) => dispatch(addTicketComment(ticketId, body))));

  return (
    <View style={[styles.bar, { backgroundColor: colors.threadBackground }]}>
      <Composer
        text={text}
        placeholder={t('tickets.commentPlaceholder')}
        errorText={text.length > MAX_NOTE_LENGTH ? t('errors.text-too-long', { limit: MAX_NOTE_LENGTH }) : null}
        onChangeText={setText}
        onSend={sending.runAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 6 },
});
