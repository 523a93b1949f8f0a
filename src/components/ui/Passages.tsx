import { StyleSheet, View } from 'react-native';

import type { Guide } from '@/content/guides';
import { GAP } from '@/theme';

import { AppText } from './AppText';

export function Passages({ guide }: { guide: Guide }) {
  return (
    <View style={styles.passages}>
      {guide.map(({ heading, text }) => (
        <View key={heading} style={styles.passage}>
          <AppText variant="strong" tone="accent" role="heading" aria-level={2}>
            {heading}
          </AppText>
          <AppText tone="soft">{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  passages: { gap: GAP.large },
  passage: { gap: GAP.tight },
});
