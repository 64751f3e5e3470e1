import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from './IconButton';

/** The header button that opens the global search. */
export default function SearchButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="search-outline" label={t('search.title')} onPress={() => navigation.navigate('Search')} />;
}
