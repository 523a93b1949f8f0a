import { AudioWarnings } from '@/components/audio/AudioWarnings';
import { MicrophoneSwitch } from '@/components/audio/MicrophoneSwitch';
import { getInstructions } from '@/components/calibration/getInstructions';
import { OffsetControl } from '@/components/calibration/OffsetControl';
import { Readings } from '@/components/calibration/Readings';
import { LevelControl } from '@/components/daf/LevelControl';
import { TitleBlock } from '@/components/practice/TitleBlock';
import { ToolLayout } from '@/components/practice/ToolLayout';
import { Meter, Orb, PillButton, RoundButton, ScreenContainer, TopBar } from '@/components/ui';
import { useAudioStream } from '@/hooks/audio/useAudioStream';
import { useResolvedRoute } from '@/hooks/audio/useResolvedRoute';
import { useCalibrationTool } from '@/hooks/practice/useCalibrationTool';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAudioRoute, useVisitSetting } from '@/hooks/useStores';

export function CalibrationScreen() {
  const { tool, step, readingsMs, offsetMs, saveAndExit } = useCalibrationTool();
  const stream = useAudioStream(tool.daf.stream, 'echo');
  // Level stays an override until Save.
  const { value: levelDb, onDrag: overrideLevel } = useVisitSetting(tool.settings, 'dafLevelDb');
  const hasExternalInput = useAudioRoute().input === 'external';
  const { eyebrow, icon, title, detail } = getInstructions(step, useResolvedRoute());
  const isTuning = step.name === 'tuning';
  const isProbeUndetected = step.name === 'failed' && ['silent', 'missing'].includes(step.failure);
  useAnnouncement(`${title}. ${detail}`);

  const measureAction = { label: 'Measure', icon: 'pulse', onPress: tool.measure } as const;
  const actions = {
    ready: measureAction,
    failed: measureAction,
    measuring: { label: 'Cancel', variant: 'plain', onPress: tool.reset },
    measured: { label: 'Continue', icon: 'arrow-forward', onPress: tool.startTuning },
    tuning: { label: 'Save', icon: 'checkmark', dismisses: true, onPress: saveAndExit },
  } as const;

  return (
    <ScreenContainer glow="middle">
      <TopBar title="Calibration">
        {step.name === 'measured' && (
          <RoundButton label="Begin again" icon="refresh" onPress={tool.reset} />
        )}
      </TopBar>
      <ToolLayout
        status={
          <>
            <Meter label="Calibration progress" ratio={isTuning ? 1 : 0.5} />
            <AudioWarnings problems={stream.problems} offersPacedSpeech />
          </>
        }
        stage={<Orb face={{ icon }} />}
        controls={
          <>
            <TitleBlock eyebrow={eyebrow} title={title} detail={detail} />
            {isTuning ? (
              <OffsetControl offsetMs={offsetMs} onChange={tool.setOffsetMs} />
            ) : (
              <Readings readings={readingsMs} />
            )}
            {'measurement' in step && (
              <LevelControl value={levelDb} onDrag={overrideLevel} onChange={overrideLevel} />
            )}
            {isProbeUndetected && hasExternalInput && <MicrophoneSwitch />}
          </>
        }
        actions={
          <PillButton
            {...actions[step.name]}
            disabled={stream.isBlocked}
            busy={stream.status === 'opening'}
          />
        }
      />
    </ScreenContainer>
  );
}
