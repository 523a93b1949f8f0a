import { useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SentenceButton } from '@/components/pacer/SentenceButton';
import { Orb, Row } from '@/components/ui';
import { useBeatPulse } from '@/hooks/practice/useBeatPulse';
import { useVisitSetting } from '@/hooks/useStores';
import type { PacerPractice } from '@/stores/practice/pacerPractice';
import { COLUMN_WIDTH, GAP } from '@/theme';

function SteadyCircle({ practice: { pacer, settings } }: { practice: PacerPractice }) {
  const pulseProgress = useBeatPulse(pacer);
  const rateSpm = useVisitSetting(settings, 'pacedRateSpm').value;
  const restBeatCount = useStore(pacer, ({ step }) => step.restBeatCount);
  const face =
    restBeatCount > 0
      ? { value: String(restBeatCount), unit: 'rest' }
      : { value: String(rateSpm), unit: 'SPM' };

  return (
    <View testID="beat-circle" style={styles.circle}>
      <Orb face={face} pulseProgress={pulseProgress} />
    </View>
  );
}

function TapCircle({ practice }: { practice: PacerPractice }) {
  const { pacer, session } = practice;
  const pulseProgress = useBeatPulse(pacer);
  const tapRate = useStore(pacer, (state) => state.tapRate);
  const isPaused = useStore(session, ({ phase }) => phase === 'paused');
  const hasPressedIn = useRef(false);
  const face =
    tapRate === null ? { value: 'Tap', unit: 'here' } : { value: String(tapRate), unit: 'SPM' };

  async function handleTap() {
    if (session.getState().phase === 'idle') await practice.start();
    pacer.tap();
  }

  function handlePressIn() {
    hasPressedIn.current = true;
    void handleTap();
  }

  // A beat is the touch-down, which a screen reader or a switch does not send.
  function handlePress() {
    if (!hasPressedIn.current) void handleTap();
    hasPressedIn.current = false;
  }

  return (
    <Pressable
      role="button"
      aria-label="Next syllable"
      testID="beat-circle"
      disabled={isPaused}
      android_disableSound
      style={styles.circle}
      onPressIn={handlePressIn}
      onPress={handlePress}
    >
      <Orb face={face} pulseProgress={pulseProgress} />
    </Pressable>
  );
}

interface Props {
  practice: PacerPractice;
  /** False in Free talk. */
  hasSentences: boolean;
}

export function BeatStage({ practice, hasSentences }: Props) {
  const { pacer, settings } = practice;
  const isSelfPaced = useVisitSetting(settings, 'selfPaced').value;
  return (
    <Row gap={GAP.tight} style={styles.stage}>
      {hasSentences && <SentenceButton pacer={pacer} direction="back" />}
      {isSelfPaced ? <TapCircle practice={practice} /> : <SteadyCircle practice={practice} />}
      {hasSentences && <SentenceButton pacer={pacer} direction="next" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH },
  circle: { flex: 1, alignSelf: 'stretch' },
});
