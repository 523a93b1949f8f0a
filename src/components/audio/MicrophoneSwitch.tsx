import { SwitchRow } from '@/components/ui';
import { useSetting } from '@/hooks/useStores';

export const BUILT_IN_MICROPHONE_LABEL = 'Use the phone’s microphone';

export function MicrophoneSwitch() {
  const [isOn, setIsOn] = useSetting('useBuiltInMicrophone');
  return (
    <SwitchRow
      label={BUILT_IN_MICROPHONE_LABEL}
      value="If your headset’s is faint or silent"
      icon="mic-outline"
      on={isOn}
      onChange={setIsOn}
    />
  );
}
