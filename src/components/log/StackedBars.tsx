import { useId } from 'react';
import Svg, { ClipPath, Defs, Rect } from 'react-native-svg';

import { TOOL_ORDER, TOOLS } from '@/components/practice/tools';
import { useFrame } from '@/hooks/useFrame';
import { formatCount } from '@/lib/format';
import type { PeriodTotal } from '@/lib/log/periods';
import { tint, usePalette } from '@/theme';

/** The scale's maximum never drops below this, so that one minute does not fill the chart. */
const MIN_SCALE_SEC = 600;
const EMPTY_BAR_HEIGHT = 2;
const MIN_BAR_HEIGHT = 6;
const SEGMENT_GAP = 1.5;
const MAX_CORNER_RADIUS = 9;
const BAR_WIDTH_RATIO = 0.76;

export function getBarHeights(periods: PeriodTotal[], chartHeight: number): number[] {
  const maxSec = Math.max(MIN_SCALE_SEC, ...periods.map(({ totalSec }) => totalSec));
  return periods.map(({ totalSec }) =>
    totalSec === 0 ? EMPTY_BAR_HEIGHT : Math.max(MIN_BAR_HEIGHT, (chartHeight * totalSec) / maxSec),
  );
}

function formatSpokenMinutes(seconds: number): string {
  return seconds > 0 && seconds < 60
    ? 'under a minute'
    : formatCount(Math.floor(seconds / 60), 'minute');
}

/** The spoken equivalent of one bar. */
export function formatBarLabel({ totalSec, secondsByTool }: PeriodTotal): string {
  const parts = TOOL_ORDER.filter((tool) => secondsByTool[tool] > 0).map(
    (tool) => `${TOOLS[tool].name} ${formatSpokenMinutes(secondsByTool[tool])}`,
  );
  return [formatSpokenMinutes(totalSec), ...parts].join(', ');
}

/** One bar for each period, split by tool. */
export function StackedBars({ periods, height }: { periods: PeriodTotal[]; height: number }) {
  const clipId = useId();
  const palette = usePalette();
  const frameWidth = useFrame().width;
  const columnPercent = 100 / periods.length;
  const bars = getBarHeights(periods, height).map((barHeight, index) => ({
    x: `${columnPercent * (index + (1 - BAR_WIDTH_RATIO) / 2)}%`,
    y: height - barHeight,
    width: `${columnPercent * BAR_WIDTH_RATIO}%`,
    height: barHeight,
  }));

  function renderSegments({ totalSec, secondsByTool }: PeriodTotal, index: number) {
    const bar = bars[index];
    if (!bar || totalSec === 0) return <Rect key={index} {...bar} fill={palette.track} />;
    let y = height + SEGMENT_GAP;
    return TOOL_ORDER.filter((tool) => secondsByTool[tool] > 0).map((tool) => {
      const segmentHeight = ((bar.height + SEGMENT_GAP) * secondsByTool[tool]) / totalSec;
      const visibleHeight = Math.max(1, segmentHeight - SEGMENT_GAP);
      y -= segmentHeight;
      return (
        <Rect
          key={`${index}:${tool}`}
          {...bar}
          y={y}
          // Not on a group: iOS would resolve its children's percentages against the clip's bounds.
          clipPath={`url(#${clipId})`}
          height={visibleHeight}
          fill={tint(palette[tool], 0.75)}
        />
      );
    });
  }

  // Native SVG caches percentage sizes and clip paths, so the key remounts it when they change.
  const layoutKey = [frameWidth, ...bars.map((bar) => bar.height)].join();
  return (
    <Svg key={layoutKey} width="100%" height={height} aria-hidden>
      <Defs>
        <ClipPath id={clipId}>
          {bars.map((bar) => (
            <Rect
              key={bar.x}
              {...bar}
              rx={Math.min(MAX_CORNER_RADIUS, columnPercent, bar.height / 2)}
            />
          ))}
        </ClipPath>
      </Defs>
      {periods.flatMap(renderSegments)}
    </Svg>
  );
}
