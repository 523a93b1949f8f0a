import { StyleSheet } from 'react-native';

import { GAP } from '@/theme';

import { AppText } from './AppText';

export function GroupLabel({ children }: { children: string }) {
  return (
    <AppText variant="caps" tone="soft" role="heading" aria-level={2} style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: GAP.page + GAP.tight, paddingBottom: GAP.tight },
});
