import type { ReactNode } from 'react';

import { MicrophoneSwitch } from '@/components/audio/MicrophoneSwitch';
import { AppText, Chip, Divider, Row, Sheet, SheetSection } from '@/components/ui';
import { useVisitSetting } from '@/hooks/useStores';
import { formatSignedNumber } from '@/lib/format';
import { PITCH_CHOICES_SEMITONES } from '@/lib/ranges';
import type { VisitSettings } from '@/stores/practice/visitSettings';
import { GAP } from '@/theme';

const SCALE_LABELS = ['Lower', 'semitones', 'Higher'];

function formatPitchLabel(semitones: number): string {
  if (semitones === 0) return 'Pitch off';
  return `${Math.abs(semitones)} semitones ${semitones > 0 ? 'higher' : 'lower'}`;
}

interface Props {
  settings: VisitSettings;
  onClose(): void;
  /** Controls shown above the pitch. */
  children?: ReactNode;
}

export function SoundSheet({ settings, onClose, children }: Props) {
  const pitch = useVisitSetting(settings, 'dafPitchSemitones');
  return (
    <Sheet title="Sound" onClose={onClose}>
      {children}
      <SheetSection title="Pitch">
        <AppText tone="soft">
          Hear your voice lower or higher, as if someone were speaking along with you.
        </AppText>
        <Row gap={GAP.small}>
          {PITCH_CHOICES_SEMITONES.map((semitones) => (
            <Chip
              key={semitones}
              fit="even"
              text={semitones === 0 ? 'Off' : formatSignedNumber(semitones)}
              label={formatPitchLabel(semitones)}
              selected={semitones === pitch.value}
              onPress={() => pitch.onChange(semitones)}
            />
          ))}
        </Row>
        <Row spread gap={GAP.tight} aria-hidden>
          {SCALE_LABELS.map((label) => (
            <AppText key={label} variant="small" tone="soft" maxFontSizeMultiplier={1.5}>
              {label}
            </AppText>
          ))}
        </Row>
      </SheetSection>
      <Divider />
      <MicrophoneSwitch />
    </Sheet>
  );
}
