import { AppText, Chip, Row, Slider, Stepper } from '@/components/ui';
import { useDelayPlan } from '@/hooks/audio/useDelayPlan';
import { useVisitSetting } from '@/hooks/useStores';
import type { DelayPlan } from '@/lib/delay';
import { DELAY_MS, DELAY_PRESETS_MS } from '@/lib/ranges';
import type { VisitSettings } from '@/stores/practice/visitSettings';
import { GAP } from '@/theme';

function formatMinimumNote({ range, roundTripMs }: DelayPlan): string {
  const note = `Your device cannot go below ${range.min} ms`;
  if (roundTripMs > DELAY_MS.max) return `${note}. That is unusually slow, so try measuring again.`;
  return range.min > roundTripMs ? `${note} with pitch on` : note;
}

/** The delay's stepper, slider and presets. */
export function DelayControl({ settings }: { settings: VisitSettings }) {
  const plan = useDelayPlan(settings);
  const { delayMs, range } = plan;
  const { onChange, onDrag } = useVisitSetting(settings, 'dafDelayMs');
  const controlProps = { value: delayMs, range, unit: 'milliseconds', onChange };

  return (
    <>
      {range.min > DELAY_MS.min && (
        // The line is kept while empty, so that reaching the minimum moves nothing mid-drag.
        <AppText variant="small" tone="warning" centred>
          {delayMs === range.min ? formatMinimumNote(plan) : ' '}
        </AppText>
      )}
      <Stepper name="delay" {...controlProps}>
        <Slider label="Delay" resolution={1} onDrag={onDrag} {...controlProps} />
      </Stepper>
      <Row gap={GAP.small}>
        {DELAY_PRESETS_MS.map((presetMs) => (
          <Chip
            key={presetMs}
            fit="even"
            text={String(presetMs)}
            label={`${presetMs} ms`}
            selected={presetMs === delayMs}
            disabled={presetMs < range.min}
            onPress={() => onChange(presetMs)}
          />
        ))}
      </Row>
    </>
  );
}
