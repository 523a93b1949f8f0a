import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_FILES } from '@/theme';

import { useStores } from '../useStores';

void SplashScreen.preventAutoHideAsync();

/** True once the first screen can draw with nothing to correct. The log follows that draw. */
export function useStartUp(): boolean {
  const { settings, calibration, entitlement, device, log, purchases } = useStores();
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const [stateLoaded, setStateLoaded] = useState(false);
  const ready = stateLoaded && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void Promise.all([
      settings.load(),
      calibration.load(),
      entitlement.load(),
      device.readRoute(),
      device.readPermission(),
    ]).then(() => setStateLoaded(true));
  }, [settings, calibration, entitlement, device]);

  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    const frame = requestAnimationFrame(() => setTimeout(log.load));
    return () => cancelAnimationFrame(frame);
  }, [ready, log]);

  // Only once the entitlement is known, or an old purchase would be greeted as new.
  useEffect(() => (ready ? purchases.watchLatePurchases() : undefined), [ready, purchases]);

  return ready;
}
