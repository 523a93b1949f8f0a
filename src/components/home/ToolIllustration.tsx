import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Tool } from '@/lib/schemas';
import { useTone } from '@/theme';

const DRAWINGS: Record<Tool, ReactElement> = {
  daf: (
    <>
      <Circle cx={17} cy={17} r={15} stroke="none" opacity={0.55} />
      <Circle cx={31} cy={17} r={15} fill="none" opacity={0.8} />
      <Circle cx={45} cy={17} r={15} fill="none" opacity={0.4} />
    </>
  ),
  paced: (
    <G stroke="none">
      <Circle cx={6} cy={17} r={4} opacity={0.4} />
      <Circle cx={23} cy={17} r={8} opacity={0.9} />
      <Circle cx={41} cy={17} r={4} opacity={0.4} />
      <Circle cx={57} cy={17} r={4} opacity={0.4} />
    </G>
  ),
  onset: (
    <Path
      d="M2 31C34 31 26 3 60 3"
      fill="none"
      strokeWidth={2.5}
      strokeLinecap="round"
      opacity={0.85}
    />
  ),
  read: (
    <>
      <Path
        d="M3 6h56M3 17h10M48 17h11M3 28h37"
        strokeWidth={4}
        strokeLinecap="round"
        opacity={0.35}
      />
      <Rect x={19} y={13} width={23} height={8} rx={4} stroke="none" opacity={0.9} />
    </>
  ),
};

/** A small picture of what a tool does. DAF's is also the app's mark. */
export function ToolIllustration({ tool, width }: { tool: Tool; width: number }) {
  const colour = useTone(tool);
  return (
    <Svg width={width} height={(width * 34) / 62} viewBox="0 0 62 34" aria-hidden>
      <G fill={colour} stroke={colour} strokeWidth={1.3}>
        {DRAWINGS[tool]}
      </G>
    </Svg>
  );
}
