import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStores } from './useStores';

/** Has a screen reader say a message when it appears or changes, unless its screen is covered. */
export function useAnnouncement(message: string) {
  const { announcements } = useStores();
  const navigation = useNavigation();
  useEffect(() => {
    if (navigation.isFocused()) announcements.announce(message, { queue: true });
  }, [announcements, navigation, message]);
}
