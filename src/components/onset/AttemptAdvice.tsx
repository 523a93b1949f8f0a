import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui';
import type { OnsetTool } from '@/stores/tools/onsetTool';

const MODEL_CURVE_ADVICE =
  'A gentle start, like the dashed curve, is still rising at the 120\u00a0ms line.';
const VOICED_ADVICE = {
  gentle: 'Your voice eased in.',
  sudden: 'Let a little more air out first.',
};
const UNVOICED_ADVICE = {
  gentle: 'Your breath eased in.',
  sudden: 'Let the air start more slowly.',
};

export function AttemptAdvice({ tool, isVoiced }: { tool: OnsetTool; isVoiced: boolean }) {
  const outcome = useStore(tool, (state) => state.outcome);
  const counts = useStore(tool, (state) => state.counts);
  const adviceByVerdict = isVoiced ? VOICED_ADVICE : UNVOICED_ADVICE;
  return (
    <View style={styles.advice}>
      <AppText variant="small" tone="soft" centred>
        {outcome && 'riseMs' in outcome ? adviceByVerdict[outcome.verdict] : MODEL_CURVE_ADVICE}
      </AppText>
      <AppText variant="smallStrong" centred>
        {counts.gentle} gentle · {counts.sudden} too sudden
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Fits the longest advice, so that a verdict does not resize the meter.
  advice: { minHeight: 56, justifyContent: 'flex-end' },
});
