import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';

const WORD_GAP = 8;

interface Props {
  scale: number;
  centred?: boolean;
  children: ReactNode;
}

/** Lays out one view for each word, as wrapping lines of text. */
export function WordFlow({ scale, centred, children }: Props) {
  const columnGap = WORD_GAP * Math.max(0.9, scale * Math.min(useFontScale(), 2));
  return <View style={[styles.flow, centred && styles.centred, { columnGap }]}>{children}</View>;
}

const styles = StyleSheet.create({
  flow: { flexDirection: 'row', flexWrap: 'wrap' },
  centred: { justifyContent: 'center' },
});
