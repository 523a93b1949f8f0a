import { StyleSheet } from 'react-native';

import { Choice, Icon, Row, Slider, Stepper, Words } from '@/components/ui';
import { useSetting } from '@/hooks/useStores';
import type { DelayPlan } from '@/lib/delay';
import { DELAY_MS, DELAY_PRESETS_MS, LEVEL_DB } from '@/lib/ranges';
import { signed } from '@/lib/wording';
import { GAP } from '@/theme';

function FloorNote({ delayMs, range }: DelayPlan) {
  if (range.min === DELAY_MS.min) return null;
  const note = `Your device cannot go below ${range.min} ms`;
  const beyondRange = `${note}. That is unusually slow, so try measuring again.`;
  const text = range.min > DELAY_MS.max ? beyondRange : note;
  // The line is kept while empty, so that reaching the floor moves nothing under the finger.
  return (
    <Words as="small" tone="warning" centred>
      {delayMs === range.min ? text : ' '}
    </Words>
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
              <Choice
                key={preset}
                fit="even"
                text={String(preset)}
                label={`${preset} ms`}
                chosen={preset === plan.delayMs}
                disabled={preset < plan.range.min}
                onPress={() => setDelayMs(preset)}
              />
            ))}
          </Row>
          <Row gap={GAP.small}>
            <Icon name="volume-medium-outline" tone="soft" size={22} />
            <Words tone="soft" aria-hidden>
              Level
            </Words>
            <Slider
              label="Level"
              unit="decibels"
              value={levelDb}
              range={LEVEL_DB}
              onChange={setLevelDb}
            />
            <Words as="small" tone="soft" tabular aria-hidden style={styles.level}>
              {signed(levelDb)} dB
            </Words>
          </Row>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  level: { minWidth: 48, textAlign: 'right' },
});
