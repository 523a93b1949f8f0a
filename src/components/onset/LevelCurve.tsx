import { useId } from 'react';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { type Tone, useTone } from '@/theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const TOP_INSET = 12;
const BOTTOM_INSET = 4;

/** In dp. Drawing unscaled avoids `vectorEffect`, which leaks a path on each redraw on iOS. */
export interface PlotSize {
  width: number;
  height: number;
}

// At module level: inside a component, React Compiler hoists the map callback out of the worklet.
export function buildCurvePath(levels: number[], { width, height }: PlotSize): string {
  'worklet';
  const segments = levels.map((level, index) => {
    const x = (index * width) / (levels.length - 1);
    const y = height - BOTTOM_INSET - level * (height - TOP_INSET - BOTTOM_INSET);
    return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return segments.join('');
}

interface Props {
  /** From 0 to 1, evenly spaced across the width. */
  levels: Pick<SharedValue<number[]>, 'get'>;
  tone: Tone;
  size: PlotSize;
}

export function LevelCurve({ levels, tone, size }: Props) {
  const gradientId = useId();
  const colour = useTone(tone);
  const path = useDerivedValue(() => buildCurvePath(levels.get(), size));
  const lineProps = useAnimatedProps(() => ({ d: path.get() }));
  const areaProps = useAnimatedProps(() => ({ d: `${path.get()}V${size.height}H0Z` }));

  return (
    <Svg {...size}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colour} stopOpacity={0.4} />
          <Stop offset={1} stopColor={colour} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <AnimatedPath animatedProps={areaProps} fill={`url(#${gradientId})`} />
      <AnimatedPath
        animatedProps={lineProps}
        fill="none"
        stroke={colour}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
