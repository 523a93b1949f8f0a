import { StyleSheet, View } from 'react-native';

import { Quantity, Row, Stepper, useSurface, AppText } from '@/components/ui';
import { OFFSET_MS } from '@/lib/ranges';
import { formatSignedNumber } from '@/lib/format';
import { CORNER, GAP } from '@/theme';

interface Props {
  offsetMs: number;
  onChange(offsetMs: number): void;
}

export function OffsetControl({ offsetMs, onChange }: Props) {
  return (
    <View style={[styles.pane, useSurface('accent')]}>
      <Stepper
        name="offset"
        unit="milliseconds"
        value={offsetMs}
        range={OFFSET_MS}
        onChange={onChange}
      >
        <Quantity value={formatSignedNumber(offsetMs)} unit="ms offset" />
      </Stepper>
      <Row spread>
        <AppText variant="small" tone="soft" style={styles.caption}>
          Echo later
        </AppText>
        <AppText variant="small" tone="soft" style={styles.caption}>
          Echo sooner
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 1 },
  pane: {
    gap: GAP.hair,
    paddingVertical: GAP.small,
    paddingHorizontal: GAP.medium,
    borderRadius: CORNER.medium,
  },
});
