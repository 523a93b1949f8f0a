import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui';
import { useLevelHistory } from '@/hooks/audio/useLevelHistory';
import { useSubscription } from '@/hooks/useSubscription';
import { clamp } from '@/lib/ranges';
import type { OnsetTool } from '@/stores/tools/onsetTool';
import { CORNER, tint, useTone } from '@/theme';
import type { JudgedAttempt } from '@/types/onset';

import { buildCurvePath, LevelCurve, type PlotSize } from './LevelCurve';

/** Two seconds, at the detector's 50 levels a second. */
const LEVEL_COUNT = 100;
const CAPTION_HEIGHT = 22;
const CAPTION_WIDTH = 64;

/** The model is a 320 ms raised-cosine fade, plotted over 500 ms like an attempt's curve. */
const MODEL_LEVELS = Array.from({ length: 51 }, (_, index) => {
  const progress = clamp((index * 10 - 40) / 320, { min: 0, max: 1 });
  return Math.sin((Math.PI / 2) * progress) ** 2;
});
/** The model reaches 10% at 106 ms. The line is drawn 120 ms after that. */
const THRESHOLD_RATIO = (106 + 120) / 500;

function AxisCaption({ x, children }: { x: number; children: string }) {
  return (
    <AppText
      variant="small"
      tone="soft"
      centred
      maxFontSizeMultiplier={1}
      style={[styles.caption, { left: x - CAPTION_WIDTH / 2 }]}
    >
      {children}
    </AppText>
  );
}

function ModelCurve({ size }: { size: PlotSize }) {
  const accent = useTone();
  const faint = useTone('faint');
  const x = THRESHOLD_RATIO * size.width;
  return (
    <View style={StyleSheet.absoluteFill} testID="model-curve">
      <Svg {...size}>
        <Line x1={x} x2={x} y1={0} y2={size.height} stroke={faint} strokeOpacity={0.6} />
        <Path
          d={buildCurvePath(MODEL_LEVELS, size)}
          fill="none"
          stroke={accent}
          strokeOpacity={0.7}
          strokeWidth={2}
          strokeDasharray="6 7"
          strokeLinecap="round"
        />
      </Svg>
      <AxisCaption x={x}>120 ms</AxisCaption>
    </View>
  );
}

function AttemptCurve({ attempt, size }: { attempt: JudgedAttempt; size: PlotSize }) {
  const { curve, verdict, riseStart, riseEnd } = attempt;
  const tone = verdict === 'gentle' ? 'onset' : 'warning';
  const backgroundColor = tint(useTone(tone), 0.13);
  const levels = useDerivedValue(() => curve);
  const left = riseStart * size.width;
  const width = (riseEnd - riseStart) * size.width;
  return (
    <>
      <View style={[styles.rise, { left, width, backgroundColor }]} />
      <LevelCurve levels={levels} tone={tone} size={size} />
      <AxisCaption x={left + width / 2}>rise</AxisCaption>
    </>
  );
}

/** The live level, or the last attempt's curve until the next one starts. */
export function RiseMeter({ tool }: { tool: OnsetTool }) {
  const [size, setSize] = useState<PlotSize>({ width: 0, height: 0 });
  const { levels, append } = useLevelHistory(LEVEL_COUNT);
  const attempt = useStore(tool, (state) => state.displayedAttempt);
  const hasVerdict = useStore(tool, ({ outcome }) => outcome !== null && 'riseMs' in outcome);
  useSubscription(tool.onLevels, append);

  return (
    <View accessible role="img" aria-label="How your loudness rises" style={styles.meter}>
      <View
        style={styles.plot}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        {!hasVerdict && <ModelCurve size={size} />}
        {attempt ? (
          <AttemptCurve attempt={attempt} size={size} />
        ) : (
          <LevelCurve levels={levels} tone="onset" size={size} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexGrow: 1, minHeight: 96, maxHeight: 360 },
  plot: { position: 'absolute', top: 0, left: 0, right: 0, bottom: CAPTION_HEIGHT },
  rise: { position: 'absolute', top: 0, bottom: 0, borderRadius: CORNER.small },
  caption: { position: 'absolute', bottom: -CAPTION_HEIGHT, width: CAPTION_WIDTH },
});
