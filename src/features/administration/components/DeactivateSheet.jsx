import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import SearchableOptionSheet from '../../../components/SearchableOptionSheet';
import SelectField from '../../../components/SelectField';
import Sheet from '../../../components/Sheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { runOperation } from '../../../store/operations/runOperation';
import { selectActiveUsers } from '../../../store/workspace/workspaceSelectors';
import { SPACING } from '../../../theme/metrics';

export default function DeactivateSheet({ user, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const teammates = useSelector(selectActiveUsers).filter(({ id }) => id !== user.id);
  const [successorId, setSuccessorId] = useState(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const options = [
    { value: null, label: t('conversation.unassigned') },
    ...teammates.map(({ id, name }) => ({ value: id, label: name })),
  ];

  const deactivation = useAsyncAction(
    async () => {
      await dispatch(runOperation('deactivateUser', { userId: user.id, successorId }));
      onClose();
    },
    { isErrorInline: true },
  );

  return (
    <>
      <Sheet title={t('user.deactivateTitle', { name: user.name })} onClose={onClose}>
        <View style={styles.content}>
          <AppText color="textSecondary">{t('user.deactivateMessage')}</AppText>
          <SelectField
            label={t('user.successor')}
            valueText={options.find(({ value }) => value === successorId)?.label}
            onPress={() => setIsChoosing(true)}
          />
          {user.extension !== '' && (
            <Banner
              tone="warning"
              icon="call-outline"
              message={t('user.changeSipPassword', { extension: user.extension })}
            />
          )}
          {deactivation.errorText && <Banner message={deactivation.errorText} />}
          <Button
            variant="danger"
            label={t('user.deactivateConfirm')}
            isPending={deactivation.isPending}
            onPress={deactivation.runAction}
          />
        </View>
      </Sheet>
      {isChoosing && (
        <SearchableOptionSheet
          title={t('user.successor')}
          options={options}
          value={successorId}
          onChange={setSuccessorId}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
});
