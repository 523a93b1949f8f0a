import { StyleSheet, View } from 'react-native';

import type { Guide } from '@/content/guides';
import { GAP } from '@/theme';

import { Words } from './Words';

export function Passages({ guide }: { guide: Guide }) {
  return (
    <View style={styles.passages}>
      {guide.map(({ heading, text }) => (
        <View key={heading} style={styles.passage}>
          <Words as="strong" tone="accent" role="heading" aria-level={2}>
            {heading}
          </Words>
          <Words tone="soft">{text}</Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  passages: { gap: GAP.large },
  passage: { gap: GAP.tight },
});
