import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Row, AppText } from '@/components/ui';
import { type Tone, useTone } from '@/theme';

const MovingPath = Animated.createAnimatedComponent(Path);

const LEVEL_MS = 1000 / 30;
const BARS = 44;
const PITCH = 6;
const HEIGHT = 28;

interface LaneProps {
  name: string;
  tone: Tone;
  levels: SharedValue<number[]>;
  lateMs: number;
}

function Lane({ name, tone, levels, lateMs }: LaneProps) {
  const bars = useAnimatedProps(() => {
    const history = levels.get();
    const first = history.length - BARS - Math.round(lateMs / LEVEL_MS);
    let d = '';
    for (let bar = 0; bar < BARS; bar++) {
      const length = Math.round(1 + (history[first + bar] ?? 0) * (HEIGHT - 5));
      d += `M${(bar + 0.5) * PITCH} ${(HEIGHT - length) / 2}v${length}`;
    }
    return { d };
  });

  return (
    <Row>
      <AppText variant="caps" tone={tone} maxFontSizeMultiplier={1.1} style={styles.name}>
        {name}
      </AppText>
      <View style={styles.bars}>
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${BARS * PITCH} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          <MovingPath
            animatedProps={bars}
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
export function VoiceTrace({
  levels,
  delayMs,
}: {
  levels: SharedValue<number[]>;
  delayMs: number;
}) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Your voice, and its echo ${delayMs} milliseconds later`}
    >
      <Lane name="You" tone="soft" levels={levels} lateMs={0} />
      <Lane name="Echo" tone="accent" levels={levels} lateMs={delayMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  name: { width: 48 },
  bars: { flex: 1 },
});
