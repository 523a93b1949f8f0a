import { StyleSheet, View } from 'react-native';

import { Row, useSurface, AppText } from '@/components/ui';
import { REQUIRED_READING_COUNT } from '@/lib/calibration/readings';
import { CORNER, GAP } from '@/theme';

function Reading({ number, ms }: { number: number; ms?: number }) {
  const tone = ms === undefined ? undefined : 'accent';
  return (
    <View
      accessible
      role="group"
      aria-label={`Reading ${number}: ${ms === undefined ? 'not taken' : `${ms} milliseconds`}`}
      style={[styles.reading, useSurface(tone)]}
    >
      <AppText variant="subheading" tone={tone ?? 'soft'} maxFontSizeMultiplier={1.3}>
        {ms ?? '·'}
      </AppText>
      <AppText variant="small" tone="soft" maxFontSizeMultiplier={1.3}>
        ms
      </AppText>
    </View>
  );
}

export function Readings({ readings }: { readings: number[] }) {
  return (
    <Row gap={GAP.small}>
      {Array.from({ length: REQUIRED_READING_COUNT }, (_, index) => (
        <Reading key={index} number={index + 1} ms={readings[index]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  reading: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: GAP.medium,
    borderRadius: CORNER.medium,
  },
});
