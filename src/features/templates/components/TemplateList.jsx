import { normalizeSearchText } from '@dostika/domain/searchText';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import FloatingButton from '../../../components/FloatingButton';
import QueryList from '../../../components/QueryList';
import SearchField from '../../../components/SearchField';
import { getTemplateTitle } from '../../../components/templates/templateLabels';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { createChannelTemplatesQuery } from '../../../store/templates/templateQueries';
import { SPACING } from '../../../theme/metrics';
import TemplateSummaryRow from './TemplateSummaryRow';

function getSearchableText(template) {
  return normalizeSearchText(
    [template.name, getTemplateTitle(template), ...template.languages.map(({ body }) => body)].join(' '),
  );
}

/** `synchronization` is the useAsyncAction result that a pull on the list runs. */
export default function TemplateList({ channelId, synchronization }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const query = useLiveQuery(createChannelTemplatesQuery(channelId));
  const [searchText, setSearchText] = useState('');
  const searchTerm = normalizeSearchText(searchText);
  const documents = query.documents
    .filter((template) => !searchTerm || getSearchableText(template).includes(searchTerm))
    .sort((first, second) => first.name.localeCompare(second.name));

  const createAction = {
    label: t('templates.new'),
    onPress: () => navigation.navigate('TemplateEditor', { channelId }),
  };
  const emptyState = searchTerm
    ? {
        icon: 'search-outline',
        title: t('templatePicker.noResultsTitle'),
        message: t('templatePicker.noResultsMessage'),
      }
    : {
        icon: 'reader-outline',
        title: t('templates.emptyTitle'),
        message: t('templates.emptyMessage'),
        action: createAction,
      };

  return (
    <>
      <SearchField
        label={t('templatePicker.search')}
        value={searchText}
        style={styles.search}
        onChangeText={setSearchText}
      />
      <QueryList
        query={{ ...query, documents }}
        emptyState={emptyState}
        refreshing={synchronization.isPending}
        renderItem={({ item }) => (
          <TemplateSummaryRow
            template={item}
            onPress={() => navigation.navigate('Template', { templateId: item.id })}
          />
        )}
        onRefresh={synchronization.runAction}
      />
      {query.documents.length > 0 && <FloatingButton icon="add" bottomInset={insets.bottom} {...createAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
