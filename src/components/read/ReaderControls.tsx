import { Quantity, RoundButton, Row, Stepper, SwitchRow } from '@/components/ui';
import { useDelayPlan } from '@/hooks/audio/useDelayPlan';
import type { PacerSheet } from '@/hooks/practice/usePacerSheets';
import { useFrame } from '@/hooks/useFrame';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useStores, useUnlocked, useVisitSetting } from '@/hooks/useStores';
import { PACE_WPM } from '@/lib/ranges';
import type { PacerPractice } from '@/stores/practice/pacerPractice';
import { GAP } from '@/theme';

interface Props {
  practice: PacerPractice;
  isDafOn: boolean;
  onShowSheet(sheet: PacerSheet): void;
}

export function ReaderControls({ practice, isDafOn, onShowSheet }: Props) {
  const navigation = useRootNavigation();
  const { entitlement } = useStores();
  const { isCompact } = useFrame();
  const isUnlocked = useUnlocked();
  const pace = useVisitSetting(practice.settings, 'readWpm');
  const { delayMs } = useDelayPlan(practice.settings);

  function unlockThenEnableDaf() {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (entitlement.getState().value.unlocked) void practice.setDafOn(true);
    });
    navigation.navigate('Unlock');
  }

  return (
    <>
      <Stepper
        name="pace"
        unit="words a minute"
        value={pace.value}
        range={PACE_WPM}
        onChange={pace.onChange}
      >
        <Quantity
          value={pace.value}
          unit="words a minute"
          variant={isCompact ? 'heading' : 'title'}
        />
      </Stepper>
      <Row gap={GAP.small}>
        <SwitchRow
          label="DAF while reading"
          value={isDafOn ? `${delayMs} ms` : undefined}
          on={isDafOn}
          locked={!isUnlocked}
          maxFontSizeMultiplier={1.3}
          onChange={isUnlocked ? practice.setDafOn : unlockThenEnableDaf}
        />
        {isDafOn && (
          <RoundButton
            label="Presets and level"
            icon="headset-outline"
            onPress={() => onShowSheet('sound')}
          />
        )}
        <RoundButton
          label="Options"
          icon="options-outline"
          onPress={() => onShowSheet('options')}
        />
      </Row>
    </>
  );
}
