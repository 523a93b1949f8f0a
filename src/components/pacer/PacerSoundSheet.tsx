import { DelayControl } from '@/components/daf/DelayControl';
import { LevelControl } from '@/components/daf/LevelControl';
import { SoundSheet } from '@/components/daf/SoundSheet';
import { Divider, Quantity } from '@/components/ui';
import { useDelayPlan } from '@/hooks/audio/useDelayPlan';
import { useVisitSetting } from '@/hooks/useStores';
import type { VisitSettings } from '@/stores/practice/visitSettings';

/** Delay, Level and pitch, for DAF in Paced speech and the Reader. */
export function PacerSoundSheet({
  settings,
  onClose,
}: {
  settings: VisitSettings;
  onClose(): void;
}) {
  const { delayMs } = useDelayPlan(settings);
  const level = useVisitSetting(settings, 'dafLevelDb');
  return (
    <SoundSheet settings={settings} onClose={onClose}>
      <Quantity value={delayMs} unit="ms delay" />
      <DelayControl settings={settings} />
      <LevelControl {...level} />
      <Divider />
    </SoundSheet>
  );
}
