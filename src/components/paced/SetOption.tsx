import { StyleSheet, View } from 'react-native';

import { Chip, Icon, Row, AppPressable, AppText } from '@/components/ui';
import { useSetting } from '@/hooks/useStores';
import { GAP } from '@/theme';
import type { PacedSet } from '@/types/content';

interface Props {
  set: PacedSet;
  chosen: boolean;
  onChoose(): void;
}

export function SetOption({ set: { title, aim, suggestedSpm }, chosen, onChoose }: Props) {
  const [rateSpm, setRateSpm] = useSetting('pacedRateSpm');
  return (
    <Row>
      <AppPressable
        aria-label={`${title}. ${aim}`}
        aria-pressed={chosen}
        accessibilityState={{ selected: chosen }}
        onPress={onChoose}
        style={styles.option}
      >
        <Icon
          name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
          tone={chosen ? 'accent' : 'faint'}
        />
        <View style={styles.text}>
          <AppText variant="strong" tone={chosen ? 'accent' : 'text'}>
            {title}
          </AppText>
          <AppText variant="small" tone="soft">
            {aim}
          </AppText>
        </View>
      </AppPressable>
      <Chip
        text={`${suggestedSpm} SPM`}
        label={`${suggestedSpm} SPM, suggested for ${title}`}
        selected={chosen && rateSpm === suggestedSpm}
        onPress={() => {
          setRateSpm(suggestedSpm);
          onChoose();
        }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP.medium },
  text: { flex: 1 },
});
