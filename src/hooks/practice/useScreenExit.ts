import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/Services';

import { useStores } from '../useStores';
import { useSubscription } from '../useSubscription';

/** Calls back whenever the screen is covered or closed, or the app goes to the background. */
export function useScreenExit(onLeave: (cause: 'screen' | 'background') => void) {
  const navigation = useNavigation();
  const { device } = useStores();
  const leaveScreen = useEffectEvent(() => onLeave('screen'));

  useSubscription(useServices().appLifecycle.onChange, (state) => {
    if (state === 'background' && !device.getState().isRequestingPermission) onLeave('background');
  });
  useEffect(() => navigation.addListener('blur', () => leaveScreen()), [navigation]);
  useEffect(() => () => leaveScreen(), []);
}
