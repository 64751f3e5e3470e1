import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import ActionSheet from '../../../components/ActionSheet';
import IconButton from '../../../components/IconButton';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { exportContacts } from '../../../store/contacts/contactFileThunks';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

/** An admin's menu in the header of the Contacts tab. */
export default function DirectoryMenu() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const contactExport = useAsyncAction(() => dispatch(exportContacts()));

  if (contactExport.isPending) {
    return (
      <ActivityIndicator aria-label={t('contactExport.pending')} color={colors.primary} style={styles.indicator} />
    );
  }
  const actions = [
    { label: t('contactImport.title'), icon: 'download-outline', onPress: () => navigation.navigate('ContactImport') },
    { label: t('contactExport.title'), icon: 'share-outline', onPress: contactExport.runAction },
  ];
  return (
    <>
      <IconButton icon="ellipsis-vertical" label={t('contactImport.menu')} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  indicator: { width: MIN_TOUCH_SIZE },
});
