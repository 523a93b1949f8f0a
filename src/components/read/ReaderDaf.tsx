import { DelayControl } from '@/components/daf/DelayControl';
import { RoundButton, Row, SwitchRow } from '@/components/ui';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useStores, useUnlocked } from '@/hooks/useStores';
import type { DelayPlan } from '@/lib/delay';

interface Props {
  on: boolean;
  plan: DelayPlan;
  onChange(on: boolean): void;
  onShowAll(): void;
}

export function ReaderDaf({ on, plan, onChange, onShowAll }: Props) {
  const navigation = useRootNavigation();
  const { entitlement } = useStores();
  const unlocked = useUnlocked();

  function unlockFirst() {
    const stopWaiting = navigation.addListener('focus', () => {
      stopWaiting();
      if (entitlement.getState().value.unlocked) onChange(true);
    });
    navigation.navigate('Unlock');
  }

  return (
    <>
      <Row>
        <SwitchRow
          label="DAF while reading"
          value={on ? `${plan.delayMs} ms delay` : undefined}
          icon="headset-outline"
          on={on}
          locked={!unlocked}
          onChange={unlocked ? onChange : unlockFirst}
        />
        {on && <RoundButton label="Presets and level" icon="options-outline" onPress={onShowAll} />}
      </Row>
      {on && <DelayControl plan={plan} brief />}
    </>
  );
}
