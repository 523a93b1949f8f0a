import { StyleSheet, View } from 'react-native';

import { AppText, Chip, Row } from '@/components/ui';
import { LEVELS, TOPIC_NAMES } from '@/content/catalogue';
import { useFrame } from '@/hooks/useFrame';
import type { TextFilter } from '@/lib/texts';
import { GAP } from '@/theme';

const LEVEL_ORDER = [1, 2, 3] as const;
const TOPICS = ['everyday', 'phone', 'work', 'story'] as const;

interface Props {
  filter: TextFilter;
  onChange(filter: TextFilter): void;
}

/** Tapping the selected chip clears that filter. */
export function TextFilters({ filter, onChange }: Props) {
  const { isWide } = useFrame();
  return (
    <View style={styles.container}>
      <View style={[styles.filters, isWide && styles.oneLine]}>
        <Row gap={GAP.small} style={styles.chips}>
          {LEVEL_ORDER.map((level) => (
            <Chip
              key={level}
              fit="fill"
              text={`Level ${level}`}
              selected={filter.level === level}
              onPress={() => onChange({ ...filter, level: filter.level === level ? null : level })}
            />
          ))}
        </Row>
        <Row gap={GAP.small} style={styles.chips}>
          {TOPICS.map((topic) => (
            <Chip
              key={topic}
              fit="fill"
              text={TOPIC_NAMES[topic]}
              selected={filter.topic === topic}
              onPress={() => onChange({ ...filter, topic: filter.topic === topic ? null : topic })}
            />
          ))}
        </Row>
      </View>
      <AppText variant="small" tone="soft" centred>
        {filter.level
          ? LEVELS[filter.level].description
          : 'Sentences and texts get longer with each level.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: GAP.small, paddingTop: GAP.large },
  filters: { gap: GAP.small, columnGap: GAP.wide },
  oneLine: { flexDirection: 'row' },
  chips: { flexGrow: 1, flexShrink: 1, flexWrap: 'wrap' },
});
