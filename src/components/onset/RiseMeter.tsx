import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { AppText } from '@/components/ui';
import { CORNER, tint, type Tone, useTone } from '@/theme';
import type { JudgedAttempt } from '@/types/onset';

const MovingPath = Animated.createAnimatedComponent(Path);

const WIDTH = 360;
const HEIGHT = 180;
const INSET = 4;
const CAPTION_HEIGHT = 22;

// At module level: inside a component, React Compiler hoists the map callback out of the worklet.
function buildOutlinePath(levels: number[]): string {
  'worklet';
  const segments = levels.map((level, index) => {
    const x = (index * WIDTH) / (levels.length - 1);
    const y = HEIGHT - INSET - level * (HEIGHT - 6 * INSET);
    return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return segments.join('');
}

function Curve({ levels, tone }: { levels: Pick<SharedValue<number[]>, 'get'>; tone: Tone }) {
  const id = useId();
  const colour = useTone(tone);
  const outline = useDerivedValue(() => buildOutlinePath(levels.get()));
  const line = useAnimatedProps(() => ({ d: outline.get() }));
  const area = useAnimatedProps(() => ({ d: `${outline.get()}V${HEIGHT}H0Z` }));

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colour} stopOpacity={0.4} />
          <Stop offset={1} stopColor={colour} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <MovingPath animatedProps={area} fill={`url(#${id})`} />
      <MovingPath
        animatedProps={line}
        fill="none"
        stroke={colour}
        strokeWidth={3}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  );
}

function AttemptCurve({ curve, verdict, riseStart, riseEnd }: JudgedAttempt) {
  const tone = verdict === 'gentle' ? 'onset' : 'warning';
  const backgroundColor = tint(useTone(tone), 0.13);
  const levels = useDerivedValue(() => curve);
  const left = `${riseStart * 100}%` as const;
  const width = `${(riseEnd - riseStart) * 100}%` as const;
  return (
    <>
      <View style={[styles.rise, { left, width, backgroundColor }]}>
        <AppText
          variant="small"
          tone="soft"
          centred
          maxFontSizeMultiplier={1}
          style={styles.caption}
        >
          rise
        </AppText>
      </View>
      <Curve levels={levels} tone={tone} />
    </>
  );
}

interface Props {
  levels: SharedValue<number[]>;
  liveness: SharedValue<number>;
  attempt: JudgedAttempt | null;
}

/** The live line, which gives way to each attempt's own curve until the next sound. */
export function RiseMeter({ levels, liveness, attempt }: Props) {
  const live = useAnimatedStyle(() => ({ opacity: liveness.get() }));
  const held = useAnimatedStyle(() => ({ opacity: 1 - liveness.get() }));
  return (
    <View accessible role="img" aria-label="How your loudness rises" style={styles.meter}>
      <Animated.View style={[styles.plot, live]}>
        <Curve levels={levels} tone="onset" />
      </Animated.View>
      <Animated.View style={[styles.plot, held]}>
        {attempt && <AttemptCurve {...attempt} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexGrow: 1, minHeight: 110, maxHeight: 320 },
  plot: { position: 'absolute', top: 0, left: 0, right: 0, bottom: CAPTION_HEIGHT },
  rise: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    borderRadius: CORNER.small,
  },
  caption: { position: 'absolute', bottom: -CAPTION_HEIGHT, width: 48, maxWidth: 48 },
});
