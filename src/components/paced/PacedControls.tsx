import { View } from 'react-native';

import { Slider, Stepper, SwitchRow } from '@/components/ui';
import { useSetting } from '@/hooks/useStores';
import { RATE_SPM } from '@/lib/ranges';

import { VibrationSwitch } from './VibrationSwitch';

export function PacedControls() {
  const [rateSpm, setRateSpm] = useSetting('pacedRateSpm');
  const [breathes, setBreathes] = useSetting('timeToBreathe');
  const rate = {
    value: rateSpm,
    range: RATE_SPM,
    unit: 'syllables a minute',
    onChange: setRateSpm,
  };

  return (
    <View>
      <Stepper name="rate" {...rate}>
        <Slider label="Rate" {...rate} />
      </Stepper>
      <VibrationSwitch />
      <SwitchRow
        label="Time to breathe"
        icon="hourglass-outline"
        on={breathes}
        onChange={setBreathes}
      />
    </View>
  );
}
