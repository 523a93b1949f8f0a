import { StyleSheet } from 'react-native';

import { Chip, Icon, ListRow, Row } from '@/components/ui';
import { useSetting } from '@/hooks/useStores';
import { MIN_SESSION_CHOICES_SEC } from '@/lib/ranges';
import { GAP } from '@/theme';

export function MinimumLength() {
  const [minimumSec, setMinimumSec] = useSetting('minSessionSec');
  return (
    <ListRow
      title="Minimum session length"
      detail="Shorter sessions are not saved."
      leading={<Icon name="timer-outline" tone="soft" />}
    >
      <Row gap={GAP.small} style={styles.choices}>
        {MIN_SESSION_CHOICES_SEC.map((seconds) => (
          <Chip
            key={seconds}
            fit="even"
            text={`${seconds} s`}
            label={`${seconds} seconds`}
            selected={seconds === minimumSec}
            onPress={() => setMinimumSec(seconds)}
          />
        ))}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  choices: { marginTop: GAP.small },
});
