import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

interface Props {
  colour: string;
  strength: number;
  /** Centre and radii, in hundredths of the parent's width and height. */
  shape: { cx: number; cy: number; rx: number; ry: number };
}

/** A soft light that fills its parent and fades to nothing. */
export function Glow({ colour, strength, shape }: Props) {
  const id = useId();
  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={id}>
            <Stop offset={0} stopColor={colour} stopOpacity={strength} />
            <Stop offset={0.4} stopColor={colour} stopOpacity={strength * 0.45} />
            <Stop offset={0.75} stopColor={colour} stopOpacity={strength * 0.1} />
            <Stop offset={1} stopColor={colour} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse {...shape} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
});
