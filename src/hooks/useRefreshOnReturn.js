import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Calls `refresh` when the user comes back from another screen, where the shown records may have changed. */
export function useRefreshOnReturn(refresh) {
  const navigation = useNavigation();

  useEffect(() => {
    let hasLeft = false;
    const unsubscribers = [
      navigation.addListener('blur', () => {
        hasLeft = true;
      }),
      navigation.addListener('focus', () => hasLeft && refresh?.()),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [navigation, refresh]);
}
