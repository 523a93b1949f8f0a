import { SwitchRow } from '@/components/ui';
import { useSetting, useStores } from '@/hooks/useStores';
import { useServices } from '@/services/Services';

export function VibrationSwitch() {
  const { vibration } = useServices();
  const { haptics } = useStores();
  const [isOn, setIsOn] = useSetting('vibrationOn');

  function handleChange(nextIsOn: boolean) {
    setIsOn(nextIsOn);
    if (nextIsOn) haptics.playBeat();
  }

  if (!vibration.isSupported) return null;
  return (
    <SwitchRow
      label="Vibrate on each beat"
      icon="phone-portrait-outline"
      on={isOn}
      onChange={handleChange}
    />
  );
}
