import { normalizeSearchText } from '@dostika/domain/searchText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SearchField from '../../../components/SearchField';
import { getTemplateTitle } from '../../../components/templates/templateLabels';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { selectHasRole } from '../../../store/session/sessionSlice';
import { createChannelTemplatesQuery } from '../../../store/templates/templateQueries';
import { SPACING } from '../../../theme/metrics';
import TemplateRow from '../components/TemplateRow';
import { useLanguageOrder } from '../hooks/useLanguageOrder';
import { useTemplateTarget } from '../hooks/useTemplateTarget';

export default function TemplatePickerScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const target = useTemplateTarget(params);
  const isAdmin = useSelector((state) => selectHasRole(state, 'admin'));
  const listLanguages = useLanguageOrder();
  const query = useLiveQuery(createChannelTemplatesQuery(params.channelId));
  const [searchText, setSearchText] = useState('');

  function isMatch(template) {
    return listLanguages(template).some(({ body }) =>
      normalizeSearchText(`${template.name} ${getTemplateTitle(template)} ${body}`).includes(
        normalizeSearchText(searchText),
      ),
    );
  }
  const documents = query.documents.filter(isMatch).sort((first, second) => first.name.localeCompare(second.name));

  function renderTemplate({ item: template }) {
    return (
      <TemplateRow
        template={template}
        languages={listLanguages(template)}
        target={target}
        onPress={() => navigation.navigate('TemplateValues', { ...params, templateId: template.id })}
      />
    );
  }

  const emptyState = searchText
    ? {
        icon: 'search-outline',
        title: t('templatePicker.noResultsTitle'),
        message: t('templatePicker.noResultsMessage'),
      }
    : {
        icon: 'flash-outline',
        title: t('templatePicker.emptyTitle'),
        message: t('templatePicker.emptyMessage'),
        action: isAdmin && {
          label: t('templates.new'),
          onPress: () => navigation.navigate('TemplateEditor', { channelId: params.channelId }),
        },
      };
  return (
    <Screen>
      <ScreenHeader title={t('templatePicker.title')} onBack={navigation.goBack} />
      <SearchField
        label={t('templatePicker.search')}
        value={searchText}
        style={styles.search}
        onChangeText={setSearchText}
      />
      <QueryList query={{ ...query, documents }} emptyState={emptyState} renderItem={renderTemplate} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
