import { StyleSheet } from 'react-native';

import { Chip, Icon, Row, Slider, Stepper, AppText } from '@/components/ui';
import { useSetting } from '@/hooks/useStores';
import type { DelayPlan } from '@/lib/delay';
import { DELAY_MS, DELAY_PRESETS_MS, LEVEL_DB } from '@/lib/ranges';
import { formatSignedNumber } from '@/lib/format';
import { GAP } from '@/theme';

function FloorNote({ delayMs, range }: DelayPlan) {
  if (range.min === DELAY_MS.min) return null;
  const note = `Your device cannot go below ${range.min} ms`;
  const beyondRange = `${note}. That is unusually slow, so try measuring again.`;
  const text = range.min > DELAY_MS.max ? beyondRange : note;
  // The line is kept while empty, so that reaching the floor moves nothing under the finger.
  return (
    <AppText variant="small" tone="warning" centred>
      {delayMs === range.min ? text : ' '}
    </AppText>
  );
}

/** The delay and level, wherever DAF runs. `brief` leaves out the presets and the level. */
export function DelayControl({ plan, brief }: { plan: DelayPlan; brief?: boolean }) {
  const [, setDelayMs] = useSetting('dafDelayMs');
  const [levelDb, setLevelDb] = useSetting('dafLevelDb');
  const delay = {
    value: plan.delayMs,
    range: plan.range,
    unit: 'milliseconds',
    onChange: setDelayMs,
  };

  return (
    <>
      <FloorNote {...plan} />
      <Stepper name="delay" {...delay}>
        <Slider label="Delay" grain={1} {...delay} />
      </Stepper>
      {!brief && (
        <>
          <Row gap={GAP.small}>
            {DELAY_PRESETS_MS.map((preset) => (
              <Chip
                key={preset}
                fit="even"
                text={String(preset)}
                label={`${preset} ms`}
                selected={preset === plan.delayMs}
                disabled={preset < plan.range.min}
                onPress={() => setDelayMs(preset)}
              />
            ))}
          </Row>
          <Row gap={GAP.small}>
            <Icon name="volume-medium-outline" tone="soft" size={22} />
            <AppText tone="soft" aria-hidden>
              Level
            </AppText>
            <Slider
              label="Level"
              unit="decibels"
              value={levelDb}
              range={LEVEL_DB}
              onChange={setLevelDb}
            />
            <AppText variant="small" tone="soft" tabular aria-hidden style={styles.level}>
              {formatSignedNumber(levelDb)} dB
            </AppText>
          </Row>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  level: { minWidth: 48, textAlign: 'right' },
});
