import { SwitchRow } from '@/components/ui';
import { useSetting, useStores } from '@/hooks/useStores';

export function VibrationSwitch() {
  const { cues } = useStores();
  const [on, setOn] = useSetting('vibrationOn');

  function change(next: boolean) {
    setOn(next);
    if (next) cues.pulse('beat');
  }

  return (
    <SwitchRow
      label="Vibrate on each beat"
      icon="phone-portrait-outline"
      on={on}
      onChange={change}
    />
  );
}
