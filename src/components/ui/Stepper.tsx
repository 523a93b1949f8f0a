import type { ReactNode } from 'react';

import { useStores } from '@/hooks/useStores';
import { clamp, type Range } from '@/lib/ranges';
import { GAP } from '@/theme';

import { RoundButton } from './RoundButton';
import { Row } from './Row';

interface Props {
  /** Completes "Increase" and "Decrease". */
  name: string;
  /** Spoken after the new value. */
  unit: string;
  value: number;
  range: Range;
  onChange(value: number): void;
  /** Shown between minus and plus. */
  children: ReactNode;
}

export function Stepper({ name, unit, value, range, onChange, children }: Props) {
  const { announcements } = useStores();

  function renderButton(direction: 1 | -1) {
    const next = clamp(value + direction * range.step, range);
    return (
      <RoundButton
        label={`${direction > 0 ? 'Increase' : 'Decrease'} ${name}`}
        icon={direction > 0 ? 'add' : 'remove'}
        // At the end of the range it fades but stays a button, so that focus is not lost.
        tone={next === value ? 'faint' : 'text'}
        disabled={range.min === range.max}
        onPress={() => {
          if (next !== value) onChange(next);
          announcements.announce(`${next} ${unit}`);
        }}
      />
    );
  }

  return (
    <Row gap={GAP.small} spread>
      {renderButton(-1)}
      {children}
      {renderButton(1)}
    </Row>
  );
}
