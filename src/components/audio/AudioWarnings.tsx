import { Banner, type BannerText } from '@/components/ui';
import type { AudioProblem } from '@/hooks/audio/useLine';
import { useStores } from '@/hooks/useStores';
import { useServices } from '@/services/Services';

import { OUTPUTS } from './outputs';

const PLUG_IN = 'Plug in wired or USB headphones to start.';

const WARNINGS: Record<AudioProblem, BannerText> = {
  bluetooth: {
    icon: OUTPUTS.bluetooth.icon,
    title: 'Bluetooth adds its own delay',
    detail: PLUG_IN,
  },
  speaker: { icon: OUTPUTS.speaker.icon, title: 'The speaker would feed back', detail: PLUG_IN },
  other: { icon: OUTPUTS.other.icon, title: 'This output may add delay', detail: PLUG_IN },
  denied: {
    icon: 'mic-off',
    title: 'Microphone access is off',
    detail: 'Andante needs it to hear you. Your voice is never recorded.',
  },
  taken: {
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
    detail: 'Close other apps that use the microphone, then try again.',
  },
};

export function AudioWarnings({ problems }: { problems: AudioProblem[] }) {
  const { microphone } = useServices();
  const { toasts } = useStores();

  const openSettings = () =>
    microphone.openSettings().catch(() =>
      toasts.show({
        kind: 'problem',
        text: 'Settings did not open',
        detail: 'Find Andante in your device’s settings.',
      }),
    );

  return problems.map((problem) => (
    <Banner
      key={problem}
      {...WARNINGS[problem]}
      action={problem === 'denied' ? { label: 'Open settings', onPress: openSettings } : undefined}
    />
  ));
}
