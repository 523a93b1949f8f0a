import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Row, Slider } from '@/components/ui';
import { useFontScale } from '@/hooks/useFontScale';
import { formatSignedNumber } from '@/lib/format';
import { LEVEL_DB } from '@/lib/ranges';
import { GAP } from '@/theme';

const MAX_FONT_SCALE = 1.4;
/** Fits the widest value, so that the track keeps its length during a drag. */
const LABEL_WIDTH = 56;

interface Props {
  value: number;
  onDrag(levelDb: number): void;
  onChange(levelDb: number): void;
  trailing?: ReactNode;
}

export function LevelControl({ trailing, ...level }: Props) {
  const width = LABEL_WIDTH * Math.min(useFontScale(), MAX_FONT_SCALE);
  return (
    <Row gap={GAP.small} style={styles.row}>
      <Icon name="volume-medium-outline" tone="soft" size={22} />
      <View aria-hidden style={{ width }}>
        <AppText tone="soft" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Level
        </AppText>
        <AppText
          variant="small"
          tone="soft"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatSignedNumber(level.value)} dB
        </AppText>
      </View>
      <Slider label="Level" unit="decibels" range={LEVEL_DB} thumbOnly {...level} />
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch' },
});
