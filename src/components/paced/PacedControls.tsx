import { StyleSheet, View } from 'react-native';

import { SENTENCE_MODES } from '@/components/pacer/sentenceModes';
import { AppPressable, AppText, Icon, RoundButton, Row, Slider, Stepper } from '@/components/ui';
import type { PacerSheet } from '@/hooks/practice/usePacerSheets';
import { useTickSetting } from '@/hooks/practice/useTickSetting';
import { useVisitSetting } from '@/hooks/useStores';
import { joinDetails } from '@/lib/format';
import { RATE_SPM } from '@/lib/ranges';
import type { VisitSettings } from '@/stores/practice/visitSettings';
import { GAP, TARGET } from '@/theme';

import { VibrationSwitch } from './VibrationSwitch';

interface Props {
  settings: VisitSettings;
  isPaused: boolean;
  isDafOn: boolean;
  onShowSheet(sheet: PacerSheet): void;
}

export function PacedControls({ settings, isPaused, isDafOn, onShowSheet }: Props) {
  const { onDrag, ...rate } = useVisitSetting(settings, 'pacedRateSpm');
  const isSelfPaced = useVisitSetting(settings, 'selfPaced').value;
  const sentenceMode = useVisitSetting(settings, 'pacedSentenceMode').value;
  const isTickOn = useTickSetting(settings).on;
  const rateProps = { ...rate, range: RATE_SPM, unit: 'syllables a minute' };
  const modeTitle = SENTENCE_MODES.find(({ mode }) => mode === sentenceMode)?.title;
  const optionsSummary = joinDetails([modeTitle, isTickOn && 'Tick', isDafOn && 'DAF']);

  return (
    <View>
      {isSelfPaced ? (
        <View style={styles.tapHint}>
          <AppText tone="soft" centred>
            {isPaused
              ? 'Paused. Resume when you are ready.'
              : 'Tap the circle as you say each syllable.'}
          </AppText>
        </View>
      ) : (
        <Stepper name="rate" {...rateProps}>
          <Slider label="Rate" onDrag={onDrag} {...rateProps} />
        </Stepper>
      )}
      <VibrationSwitch />
      <Row gap={GAP.small}>
        <AppPressable
          aria-label="Options"
          accessibilityHint={optionsSummary}
          onPress={() => onShowSheet('options')}
          style={styles.options}
        >
          <Icon name="options-outline" tone="soft" />
          <AppText variant="strong">Options</AppText>
          <AppText tone="soft" numberOfLines={1} style={styles.summary}>
            {optionsSummary}
          </AppText>
          <Icon name="chevron-forward" tone="soft" size={18} />
        </AppPressable>
        {isDafOn && (
          <RoundButton label="Sound" icon="headset-outline" onPress={() => onShowSheet('sound')} />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  tapHint: { minHeight: TARGET, justifyContent: 'center' },
  options: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP.medium },
  summary: { flex: 1, textAlign: 'right' },
});
