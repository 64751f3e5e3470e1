import { COMMENT_STATUSES } from '@dostika/domain/comments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SegmentedControl from '../../../components/SegmentedControl';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { createCommentsQuery } from '../../../store/comments/commentQueries';
import { SPACING } from '../../../theme/metrics';
import CommentReplySheet from '../components/CommentReplySheet';
import CommentRow from '../components/CommentRow';

const ICONS_BY_STATUS = {
  new: 'chatbox-ellipses-outline',
  flagged: 'flag-outline',
  hidden: 'eye-off-outline',
  done: 'checkmark-done-outline',
};

function StatusCount({ status }) {
  const { documents, hasMore } = useLiveQuery(createCommentsQuery([status]));

  return (
    documents.length > 0 && (
      <AppText weight="bold" color="accentText" textDirection="ltr">
        {hasMore ? `${documents.length}+` : documents.length}
      </AppText>
    )
  );
}

export default function CommentsScreen({ navigation }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('new');
  const [answeredComment, setAnsweredComment] = useState(null);
  const query = useLiveQuery(createCommentsQuery([status]));
  const tabs = COMMENT_STATUSES.map((value) => ({
    value,
    label: t(`comments.statuses.${value}`),
    trailing: ['new', 'flagged'].includes(value) && <StatusCount status={value} />,
  }));

  return (
    <Screen>
      <ScreenHeader title={t('comments.title')} onBack={navigation.goBack} />
      <SegmentedControl options={tabs} value={status} style={styles.tabs} onChange={setStatus} />
      <QueryList
        key={status}
        query={query}
        emptyState={{
          icon: ICONS_BY_STATUS[status],
          title: t('comments.emptyTitle'),
          message: t(`comments.emptyMessages.${status}`),
        }}
        renderItem={({ item }) => <CommentRow comment={item} onReply={() => setAnsweredComment(item)} />}
      />
      {answeredComment && <CommentReplySheet comment={answeredComment} onClose={() => setAnsweredComment(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
