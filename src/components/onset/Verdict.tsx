import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Badge, TextButton } from '@/components/ui';
import { useStores } from '@/hooks/useStores';
import { formatVerdict } from '@/lib/format';
import type { OnsetTool } from '@/stores/tools/onsetTool';
import { TARGET } from '@/theme';

const BADGES = {
  gentle: { icon: 'checkmark-circle', tone: 'onset' },
  sudden: { icon: 'trending-up', tone: 'warning' },
  quiet: { icon: 'mic' },
  noisy: { icon: 'mic' },
  loud: { icon: 'mic' },
} as const;

const UNCOUNTED_ADVICE = {
  quiet: 'Move closer to the microphone.',
  noisy: 'Find a quieter place if you can.',
  loud: 'Move away from the microphone.',
};

/** The latest verdict, and whether the detector is ready for another attempt. */
export function Verdict({ tool, isListening }: { tool: OnsetTool; isListening: boolean }) {
  const { announcements } = useStores();
  const { outcome, isReady, isAttemptClosed } = useStore(tool);

  useEffect(() => {
    if (outcome) announcements.announce(formatVerdict(outcome));
  }, [outcome, announcements]);

  function getBadge() {
    if (!isListening) return { icon: 'mic-off', text: 'Not listening' } as const;
    if (!outcome) return { icon: 'ear', text: 'Listening' } as const;
    return { ...BADGES[outcome.verdict], text: formatVerdict(outcome), testID: 'onset-verdict' };
  }

  function getReadinessText() {
    if (!isListening) return ' ';
    if (!outcome) return 'Begin whenever you are ready.';
    if (!('riseMs' in outcome)) return UNCOUNTED_ADVICE[outcome.verdict];
    return isReady ? 'Ready for another try.' : 'Take your time, then rest.';
  }

  return (
    <View style={styles.verdict}>
      <Badge large {...getBadge()} />
      <View style={styles.readiness}>
        {isListening && isAttemptClosed ? (
          <TextButton label="Try again" icon="refresh" onPress={tool.startAttempt} />
        ) : (
          <AppText
            variant="small"
            tone={outcome && isReady ? 'accent' : 'soft'}
            centred
            maxFontSizeMultiplier={1.5}
          >
            {getReadinessText()}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: 'center' },
  readiness: { minHeight: TARGET, justifyContent: 'center' },
});
