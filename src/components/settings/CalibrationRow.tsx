import { format } from 'date-fns/format';

import { OUTPUTS } from '@/components/audio/outputs';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useCalibration } from '@/hooks/useStores';
import type { CalibrationProfile } from '@/lib/schemas';
import { formatSignedNumber } from '@/lib/format';

import { LinkRow } from './LinkRow';

function formatProfile(profile?: CalibrationProfile) {
  if (!profile) return 'not calibrated';
  const { measuredLatencyMs, userOffsetMs, updatedAt } = profile;
  return `${measuredLatencyMs} ms, offset ${formatSignedNumber(userOffsetMs)} · ${format(updatedAt, 'd MMM yyyy')}`;
}

export function CalibrationRow() {
  const navigation = useRootNavigation();
  const profiles = useCalibration();
  const states = (['wired', 'usb'] as const).map(
    (kind) => `${OUTPUTS[kind].name}: ${formatProfile(profiles[kind])}`,
  );
  return (
    <LinkRow
      icon="options-outline"
      title="Calibration"
      detail={states.join('\n')}
      onPress={() => navigation.navigate('Calibration')}
    />
  );
}
