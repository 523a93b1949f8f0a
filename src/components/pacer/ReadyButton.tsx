import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SmallButton } from '@/components/ui';
import { useIsScreenReaderOn } from '@/hooks/useIsScreenReaderOn';
import { useVisitSetting } from '@/hooks/useStores';
import type { PacerPractice } from '@/stores/practice/pacerPractice';
import { TARGET } from '@/theme';

interface Props {
  practice: PacerPractice;
  modeSetting: 'pacedSentenceMode' | 'readSentenceMode';
}

/** Keeps its height between sentences, so that its appearance moves nothing. */
export function ReadyButton({ practice: { pacer, settings }, modeSetting }: Props) {
  const sentenceMode = useVisitSetting(settings, modeSetting).value;
  const isScreenReaderOn = useIsScreenReaderOn();
  const isRunning = useStore(pacer, (state) => state.isRunning);
  const isAwaitingReady = useStore(pacer, ({ step }) => step.phase === 'awaitingReady');
  if (sentenceMode !== 'wait' && !isScreenReaderOn) return null;

  // It stays mounted for a screen reader, whose focus would otherwise move after each sentence.
  const isMounted = isScreenReaderOn ? isRunning : isAwaitingReady;
  return (
    <View style={styles.container}>
      {isMounted && <SmallButton text="Ready" icon="play" onPress={pacer.confirmReady} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: TARGET, alignItems: 'center' },
});
