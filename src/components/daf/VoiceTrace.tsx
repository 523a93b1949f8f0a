import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { AppText, Row } from '@/components/ui';
import { useLevelHistory } from '@/hooks/audio/useLevelHistory';
import { useSubscription } from '@/hooks/useSubscription';
import { loudness } from '@/lib/loudness';
import type { DafTool } from '@/stores/tools/dafTool';
import { GAP, type Tone, useTone } from '@/theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** One level for each input batch: nearly two seconds. */
const LEVEL_COUNT = 56;
const LEVEL_INTERVAL_MS = 1000 / 30;
const BAR_COUNT = 44;
const BAR_SPACING = 6;
const HEIGHT = 28;

interface WaveformProps {
  name: string;
  tone: Tone;
  levels: SharedValue<number[]>;
  delayMs: number;
  gain: number;
}

function Waveform({ name, tone, levels, delayMs, gain }: WaveformProps) {
  const pathProps = useAnimatedProps(() => {
    const history = levels.get();
    const firstIndex = history.length - BAR_COUNT - Math.round(delayMs / LEVEL_INTERVAL_MS);
    let d = '';
    for (let bar = 0; bar < BAR_COUNT; bar++) {
      const length = Math.round(1 + gain * (history[firstIndex + bar] ?? 0) * (HEIGHT - 5));
      d += `M${(bar + 0.5) * BAR_SPACING} ${(HEIGHT - length) / 2}v${length}`;
    }
    return { d };
  });

  return (
    <Row gap={GAP.small}>
      <AppText variant="caps" tone={tone} maxFontSizeMultiplier={1} style={styles.name}>
        {name}
      </AppText>
      <View style={styles.bars}>
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${BAR_COUNT * BAR_SPACING} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          <AnimatedPath
            animatedProps={pathProps}
            stroke={useTone(tone)}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </Row>
  );
}

/** The live voice, and under it the same shape as late as it is heard. */
export function VoiceTrace({ tool, delayMs }: { tool: DafTool; delayMs: number }) {
  const { levels, append } = useLevelHistory(LEVEL_COUNT);
  const isMuted = useStore(tool.daf, (state) => state.isEchoMuted);
  const echoDescription = isMuted
    ? 'with its echo muted'
    : `and its echo ${delayMs} milliseconds later`;
  useSubscription(tool.onInput, ({ samples }) => append([loudness(samples)]));

  return (
    <View accessible role="img" aria-label={`Your voice, ${echoDescription}`}>
      <Waveform name="You" tone="soft" levels={levels} delayMs={0} gain={1} />
      <Waveform
        name={isMuted ? 'Muted' : 'Echo'}
        tone="accent"
        levels={levels}
        delayMs={delayMs}
        gain={isMuted ? 0 : 1}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  name: { width: 54 },
  bars: { flex: 1 },
});
