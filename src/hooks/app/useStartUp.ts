import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_FILES } from '@/theme';

import { useStores } from '../useStores';

void SplashScreen.preventAutoHideAsync();

/** True once the first screen can draw with nothing to correct. The log and own texts load later. */
export function useStartUp(): boolean {
  const {
    settings,
    calibration,
    entitlement,
    syllables,
    audio,
    permission,
    log,
    ownTexts,
    purchases,
  } = useStores();
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const [stateLoaded, setStateLoaded] = useState(false);
  const ready = stateLoaded && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void Promise.all([
      settings.load(),
      calibration.load(),
      entitlement.load(),
      syllables.load(),
      audio.refreshRoute(),
      permission.refreshPermission(),
    ]).then(() => setStateLoaded(true));
  }, [settings, calibration, entitlement, syllables, audio, permission]);

  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    const loadDeferredStores = () => Promise.all([log.load(), ownTexts.load()]);
    const frame = requestAnimationFrame(() => setTimeout(loadDeferredStores));
    return () => cancelAnimationFrame(frame);
  }, [ready, log, ownTexts]);

  // Only once the entitlement is known, or an old purchase would be greeted as new.
  useEffect(() => (ready ? purchases.watchLatePurchases() : undefined), [ready, purchases]);

  return ready;
}
