import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../../components/Avatar';
import StatusPill from '../../../components/StatusPill';
import { useUserName } from '../../../hooks/useUserName';

export default function AssigneeMark({ assigneeId, isNameVisible }) {
  const { t } = useTranslation();
  const name = useUserName(assigneeId);

  return (
    <View role="img" aria-label={t('inbox.assignedTo', { name })} style={styles.mark}>
      {isNameVisible ? (
        <StatusPill icon="person" label={name} tone="info" />
      ) : (
        <Avatar id={assigneeId} name={name} size={20} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { maxWidth: '50%' },
});
