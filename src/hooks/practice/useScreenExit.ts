import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/Services';

import { useStores } from '../useStores';
import { useSubscription } from '../useSubscription';

/** Calls `onExit` when the user covers or closes the screen, or the app enters the background. */
export function useScreenExit(onExit: (reason: 'user' | 'background') => void) {
  const navigation = useNavigation();
  const { permission } = useStores();
  const handleUserExit = useEffectEvent(() => onExit('user'));

  useSubscription(useServices().appLifecycle.onChange, (state) => {
    if (state === 'background' && !permission.getState().isRequesting) onExit('background');
  });
  useEffect(() => navigation.addListener('blur', () => handleUserExit()), [navigation]);
  useEffect(() => () => handleUserExit(), []);
}
