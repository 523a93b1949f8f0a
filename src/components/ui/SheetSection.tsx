import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '@/theme';

import { AppText } from './AppText';

export function SheetSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <AppText variant="caps" tone="soft" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: GAP.small, paddingTop: GAP.tight },
});
