import { StyleSheet, View } from 'react-native';

import { Badge, AppText } from '@/components/ui';
import { formatVerdict } from '@/lib/format';
import { GAP } from '@/theme';
import type { OnsetOutcome } from '@/types/onset';

const LOOKS = {
  gentle: { icon: 'checkmark-circle', tone: 'onset', advice: 'Your voice eased in.' },
  sudden: { icon: 'trending-up', tone: 'warning', advice: 'Let a little more air out first.' },
  quiet: { icon: 'mic', tone: undefined, advice: 'Move closer to the microphone.' },
  noisy: { icon: 'mic', tone: undefined, advice: 'Find a quieter place if you can.' },
  loud: { icon: 'mic', tone: undefined, advice: 'Move away from the microphone.' },
} as const;

interface Props {
  listening: boolean;
  outcome: OnsetOutcome | null;
  counts: { gentle: number; sudden: number };
}

export function Verdict({ listening, outcome, counts }: Props) {
  const waiting = listening
    ? ({ icon: 'ear', text: 'Listening', advice: 'Begin whenever you are ready.' } as const)
    : ({ icon: 'mic-off', text: 'Not listening', advice: ' ' } as const);
  const { advice, ...badge } =
    listening && outcome
      ? { ...LOOKS[outcome.verdict], text: formatVerdict(outcome), testID: 'onset-verdict' }
      : waiting;

  return (
    <View style={styles.verdict}>
      <Badge large {...badge} />
      <AppText variant="small" tone="soft" centred>
        {advice}
      </AppText>
      <AppText variant="smallStrong" centred>
        {counts.gentle} gentle · {counts.sudden} too sudden
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: 'center', gap: GAP.small },
});
