import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Orb, RoundButton, Row } from '@/components/ui';
import type { PlaceStore } from '@/hooks/practice/usePacer';
import { useSetting } from '@/hooks/useStores';
import { COLUMN_WIDTH, GAP } from '@/theme';

interface Props {
  place: PlaceStore;
  running: boolean;
  pulseProgress: SharedValue<number>;
  onRestart(): void;
  onSkip(): void;
}

export function BeatStage({ place, running, pulseProgress, onRestart, onSkip }: Props) {
  const [rateSpm] = useSetting('pacedRateSpm');
  const wait = useStore(place, (now) => (running ? now.wait : 0));
  const face =
    wait > 0 ? { value: String(wait), unit: 'breathe' } : { value: String(rateSpm), unit: 'SPM' };

  return (
    <Row gap={GAP.tight} style={styles.stage}>
      <RoundButton label="Repeat sentence" icon="play-skip-back" tone="soft" onPress={onRestart} />
      <Orb face={face} pulseProgress={pulseProgress} />
      <RoundButton label="Next sentence" icon="play-skip-forward" tone="soft" onPress={onSkip} />
    </Row>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 8, alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH },
});
