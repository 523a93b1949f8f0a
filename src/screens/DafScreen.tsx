import { StyleSheet, View } from 'react-native';

import { AudioWarnings } from '@/components/audio/AudioWarnings';
import { RouteBadge } from '@/components/audio/RouteBadge';
import { DelayControl } from '@/components/daf/DelayControl';
import { VoiceTrace } from '@/components/daf/VoiceTrace';
import { ElapsedTime } from '@/components/practice/ElapsedTime';
import { HelpButton } from '@/components/practice/HelpButton';
import { ToolLayout } from '@/components/practice/ToolLayout';
import { ScreenContainer, Orb, PillButton, Row, TextButton, TopBar } from '@/components/ui';
import { useDaf } from '@/hooks/tools/useDaf';
import type { ScreenProps } from '@/types/navigation';

export function DafScreen({ navigation }: ScreenProps<'Daf'>) {
  const { practice, running, echo, levels, start, stop } = useDaf();
  const { delayMs } = echo.plan;

  return (
    <ScreenContainer bloom="middle">
      <TopBar title="DAF">
        <HelpButton tool="daf" />
      </TopBar>
      <ToolLayout
        status={
          <>
            <Row spread>
              <RouteBadge calibrated={echo.calibrated} />
              <ElapsedTime practice={practice} />
            </Row>
            <AudioWarnings problems={echo.problems} />
          </>
        }
        stage={
          <>
            <Orb face={{ value: String(delayMs), unit: 'ms delay', testID: 'delay-value' }} />
            <View style={styles.underOrb}>
              {running ? (
                <VoiceTrace levels={levels} delayMs={delayMs} />
              ) : (
                <TextButton
                  label={echo.calibrated ? 'Calibration' : 'Calibrate for accuracy'}
                  tone={echo.calibrated ? 'soft' : 'accent'}
                  icon="chevron-forward"
                  onPress={() => navigation.navigate('Calibration')}
                />
              )}
            </View>
          </>
        }
        controls={<DelayControl plan={echo.plan} />}
        actions={
          <PillButton
            label={running ? 'Stop' : 'Start'}
            icon={running ? 'stop' : 'play'}
            disabled={!running && echo.blocked}
            busy={echo.status === 'opening'}
            onPress={running ? stop : start}
          />
        }
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  underOrb: {
    minHeight: 56,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
  },
});
