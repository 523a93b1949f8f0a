import { StyleSheet } from 'react-native';

import { GAP } from '@/theme';

import { Words } from './Words';

export function GroupLabel({ children }: { children: string }) {
  return (
    <Words as="caps" tone="soft" role="heading" aria-level={2} style={styles.label}>
      {children}
    </Words>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: GAP.page + GAP.tight, paddingBottom: GAP.tight },
});
