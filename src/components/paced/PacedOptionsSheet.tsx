import { AudioWarnings } from '@/components/audio/AudioWarnings';
import { PacerOptions } from '@/components/pacer/PacerOptions';
import { AppText, Chip, Row, Sheet, SheetSection, SwitchRow } from '@/components/ui';
import type { AudioProblem } from '@/hooks/audio/useAudioStream';
import { useDelayPlan } from '@/hooks/audio/useDelayPlan';
import { useVisitSetting } from '@/hooks/useStores';
import type { PacerPractice } from '@/stores/practice/pacerPractice';
import { GAP } from '@/theme';

interface Props {
  practice: PacerPractice;
  isDafOn: boolean;
  problems: AudioProblem[];
  onClose(): void;
}

export function PacedOptionsSheet({ practice, isDafOn, problems, onClose }: Props) {
  const selfPaced = useVisitSetting(practice.settings, 'selfPaced');
  const { delayMs } = useDelayPlan(practice.settings);

  return (
    <Sheet title="Options" onClose={onClose}>
      <SheetSection title="Beat">
        <Row gap={GAP.small}>
          <Chip
            fit="even"
            text="Steady"
            selected={!selfPaced.value}
            onPress={() => selfPaced.onChange(false)}
          />
          <Chip
            fit="even"
            text="My taps"
            selected={selfPaced.value}
            onPress={() => selfPaced.onChange(true)}
          />
        </Row>
        <AppText variant="small" tone="soft">
          {selfPaced.value ? 'Tap the circle for each syllable.' : 'The circle keeps time for you.'}
        </AppText>
      </SheetSection>
      <PacerOptions settings={practice.settings} modeSetting="pacedSentenceMode" />
      <AudioWarnings problems={problems} />
      <SwitchRow
        label="DAF with the beat"
        value={`${delayMs} ms`}
        icon="headset-outline"
        on={isDafOn}
        onChange={practice.setDafOn}
      />
    </Sheet>
  );
}
