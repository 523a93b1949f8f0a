import { Platform } from 'react-native';

import { Banner, type BannerActions, type BannerText } from '@/components/ui';
import type { AudioProblem } from '@/hooks/audio/useAudioStream';
import { useResolvedRoute } from '@/hooks/audio/useResolvedRoute';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useStores } from '@/hooks/useStores';
import { useServices } from '@/services/Services';

import { BUILT_IN_MICROPHONE_LABEL } from './MicrophoneSwitch';
import { OUTPUTS } from './outputs';

const CONNECTORS = Platform.OS === 'android' ? 'USB-C' : 'USB-C or Lightning';
const PLUG_IN_ADVICE = `DAF needs wired headphones. ${CONNECTORS} earphones will do.`;

const WARNINGS: Record<AudioProblem, BannerText> = {
  bluetooth: {
    icon: OUTPUTS.bluetooth.icon,
    title: 'Bluetooth adds its own delay',
    detail: PLUG_IN_ADVICE,
  },
  speaker: {
    icon: OUTPUTS.speaker.icon,
    title: 'The speaker would make a loud squeal',
    detail: PLUG_IN_ADVICE,
  },
  other: { icon: OUTPUTS.other.icon, title: 'This output may add delay', detail: PLUG_IN_ADVICE },
  denied: {
    icon: 'mic-off',
    title: 'Microphone access is off',
    detail: 'Andante needs it to hear you. Your voice is never recorded.',
  },
  silent: {
    icon: 'mic-off',
    title: 'The microphone is silent',
    detail: 'Another app may be using it. End any call or recording.',
  },
  route: {
    icon: 'headset',
    title: 'The headphones changed',
    detail: 'The sound stopped. Go on when you are ready.',
  },
  interrupted: {
    icon: 'call',
    title: 'A call or another app took the sound',
    detail: 'Go on when you are ready.',
  },
  feedback: {
    icon: 'ear',
    title: 'Stopped because of feedback',
    detail: 'The microphone could hear the headphones. Put them in, or lower the level.',
  },
  failed: {
    icon: 'alert-circle',
    title: 'The audio is not responding',
    detail: 'Close other apps that use sound, then try again.',
  },
};

interface Props {
  problems: AudioProblem[];
  /** For a screen that is of no use without headphones. */
  offersPacedSpeech?: boolean;
}

export function AudioWarnings({ problems, offersPacedSpeech }: Props) {
  const navigation = useRootNavigation();
  const { microphone } = useServices();
  const { toasts, permission, settings } = useStores();
  const { input } = useResolvedRoute();

  const openSettings = () =>
    microphone.openSettings().catch(() =>
      toasts.show({
        kind: 'problem',
        text: 'Settings did not open',
        detail: 'Find Andante in your device’s settings.',
      }),
    );

  function getActions(problem: AudioProblem): BannerActions {
    if (problem === 'denied') {
      const requestAction = { label: 'Ask again', onPress: permission.requestPermission };
      return {
        action: { label: 'Open settings', onPress: openSettings },
        secondaryAction: microphone.canRequestAfterDenial ? requestAction : undefined,
      };
    }
    if (problem === 'silent' && input === 'external') {
      const onPress = () => settings.change({ useBuiltInMicrophone: true });
      return { action: { label: BUILT_IN_MICROPHONE_LABEL, onPress } };
    }
    if (problem in OUTPUTS && offersPacedSpeech) {
      return {
        action: { label: 'Try paced speech instead', onPress: () => navigation.replace('Paced') },
      };
    }
    return {};
  }

  return problems.map((problem) => (
    <Banner key={problem} {...WARNINGS[problem]} {...getActions(problem)} />
  ));
}
