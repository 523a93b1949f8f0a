import { StyleSheet, View } from 'react-native';

import { AppText, Quantity, Row } from '@/components/ui';
import { useFrame } from '@/hooks/useFrame';
import { CORNER, GAP, TEXT_STYLES, usePalette } from '@/theme';

interface StatProps {
  name: string;
  /** Undefined shows a placeholder. */
  value: number | undefined;
  unit: string;
  testID?: string;
}

function Stat({ name, value, unit, testID }: StatProps) {
  const { border } = usePalette();
  const { isNarrow } = useFrame();
  const variant = isNarrow ? 'title' : 'figure';
  const placeholderHeight = TEXT_STYLES[variant].lineHeight - 2 * GAP.medium;
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${value === undefined ? 'not known yet' : `${value} ${unit}`}`}
      style={styles.stat}
    >
      <AppText variant="caps" tone="soft" maxFontSizeMultiplier={1.5}>
        {name}
      </AppText>
      {value === undefined ? (
        <View
          style={[styles.placeholder, { height: placeholderHeight, backgroundColor: border }]}
        />
      ) : (
        <Quantity variant={variant} value={value} unit={unit} testID={testID} />
      )}
    </View>
  );
}

/** Two large figures side by side. */
export function StatPair({ left, right }: { left: StatProps; right: StatProps }) {
  return (
    <Row gap={GAP.page}>
      <Stat {...left} />
      <View style={[styles.divider, { backgroundColor: usePalette().border }]} />
      <Stat {...right} />
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { flexShrink: 1 },
  divider: { width: 1, height: 52 },
  placeholder: {
    width: 68,
    marginVertical: GAP.medium,
    borderRadius: CORNER.small,
  },
});
