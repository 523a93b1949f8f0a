import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { usePagePadding } from './usePagePadding';

export function ScrollPage({ children }: { children: ReactNode }) {
  return (
    <ScrollView contentContainerStyle={[styles.page, usePagePadding()]}>{children}</ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
});
