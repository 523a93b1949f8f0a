import { StyleSheet, View } from 'react-native';

import { QuestionPrompt } from '@/components/questions/QuestionPrompt';
import { Orb, Row, SmallButton, TextButton } from '@/components/ui';
import { useDelayPlan } from '@/hooks/audio/useDelayPlan';
import { useResolvedRoute } from '@/hooks/audio/useResolvedRoute';
import { useFrame } from '@/hooks/useFrame';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useCalibration, useSetting } from '@/hooks/useStores';
import { needsCalibration } from '@/lib/route';
import type { DafTool } from '@/stores/tools/dafTool';
import { COLUMN_WIDTH, GAP } from '@/theme';

import { VoiceTrace } from './VoiceTrace';

function CalibrationLink() {
  const navigation = useRootNavigation();
  const showsHint = needsCalibration(useCalibration(), useResolvedRoute());
  return (
    <TextButton
      label={showsHint ? 'Calibrate for accuracy' : 'Calibration'}
      tone={showsHint ? 'accent' : 'soft'}
      icon="chevron-forward"
      onPress={() => navigation.navigate('Calibration')}
    />
  );
}

interface Props {
  tool: DafTool;
  isRunning: boolean;
  onChooseDeck(): void;
}

/** The delay, a question to answer, and the live voice or the link to calibration. */
export function DafStage({ tool, isRunning, onChooseDeck }: Props) {
  const { isCompact } = useFrame();
  const { delayMs } = useDelayPlan(tool.settings);
  const [questionsOn] = useSetting('questionsOn');

  const orb = <Orb face={{ value: String(delayMs), unit: 'ms', testID: 'delay-value' }} />;
  const monitor = isRunning ? <VoiceTrace tool={tool} delayMs={delayMs} /> : <CalibrationLink />;
  const prompt = questionsOn ? (
    <QuestionPrompt onChooseDeck={onChooseDeck} />
  ) : (
    <Row style={styles.centred}>
      <SmallButton
        variant="menu"
        text="No questions"
        label="Questions: off"
        onPress={onChooseDeck}
      />
    </Row>
  );

  if (isCompact) {
    return (
      <>
        <Row gap={GAP.small} style={styles.compactRow}>
          {orb}
          <View style={styles.compactMonitor}>{monitor}</View>
        </Row>
        {prompt}
      </>
    );
  }
  return (
    <>
      {orb}
      {prompt}
      <View style={[styles.monitor, styles.centred]}>{monitor}</View>
    </>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  compactRow: { flexGrow: 1 },
  compactMonitor: { width: '58%', flexShrink: 1 },
  monitor: { minHeight: 56, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
