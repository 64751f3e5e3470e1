import SearchScreen from './screens/SearchScreen';

export const SEARCH_SCREENS = { Search: SearchScreen };
