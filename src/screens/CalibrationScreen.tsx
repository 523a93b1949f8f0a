import { AudioWarnings } from '@/components/audio/AudioWarnings';
import { instructionsFor } from '@/components/calibration/instructions';
import { OffsetControl } from '@/components/calibration/OffsetControl';
import { Readings } from '@/components/calibration/Readings';
import { DelayControl } from '@/components/daf/DelayControl';
import { TitleBlock } from '@/components/practice/TitleBlock';
import { ToolLayout } from '@/components/practice/ToolLayout';
import { ScreenContainer, Meter, Orb, PillButton, RoundButton, TopBar } from '@/components/ui';
import { useCalibration } from '@/hooks/tools/useCalibration';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAudioRoute } from '@/hooks/useStores';
import type { ScreenProps } from '@/types/navigation';

export function CalibrationScreen({ navigation }: ScreenProps<'Calibration'>) {
  const { step, readings, offsetMs, setOffsetMs, echo, measure, startOver, save } =
    useCalibration();
  const { stage, icon, title, detail } = instructionsFor(step, useAudioRoute());
  const tuning = step.name === 'tuning';
  useAnnouncement(`${title}. ${detail}`);

  function saveAndLeave() {
    void save();
    navigation.goBack();
  }

  const measureAction = { label: 'Measure', icon: 'pulse', onPress: measure } as const;
  const actions = {
    ready: measureAction,
    failed: measureAction,
    measuring: { label: 'Cancel', variant: 'plain', onPress: startOver },
    measured: { label: 'Continue', icon: 'arrow-forward', onPress: echo.open },
    tuning: { label: 'Save', icon: 'checkmark', onPress: saveAndLeave },
  } as const;

  return (
    <ScreenContainer bloom="middle">
      <TopBar title="Calibration">
        {step.name === 'measured' && (
          <RoundButton label="Begin again" icon="refresh" onPress={startOver} />
        )}
      </TopBar>
      <ToolLayout
        status={
          <>
            <Meter label="Calibration progress" ratio={tuning ? 1 : 0.5} />
            {(echo.blocked || 'latencyMs' in step) && <AudioWarnings problems={echo.problems} />}
          </>
        }
        stage={
          <Orb face={tuning ? { value: String(echo.plan.delayMs), unit: 'ms delay' } : { icon }} />
        }
        controls={
          <>
            <TitleBlock eyebrow={stage} title={title} detail={detail} />
            {tuning ? (
              <>
                <OffsetControl offsetMs={offsetMs} onChange={setOffsetMs} />
                <DelayControl plan={echo.plan} />
              </>
            ) : (
              <Readings readings={readings} />
            )}
          </>
        }
        actions={
          <PillButton
            {...actions[step.name]}
            disabled={echo.blocked}
            busy={echo.status === 'opening'}
          />
        }
      />
    </ScreenContainer>
  );
}
