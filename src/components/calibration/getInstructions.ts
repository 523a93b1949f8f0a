import type { IconName } from '@/components/ui';
import type { MeasurementFailure } from '@/stores/audio/measureRoundTrip';
import type { CalibrationStep } from '@/stores/tools/calibrationTool';
import type { AudioRoute } from '@/types/audio';

interface Advice {
  title: string;
  detail: string;
}

const FAILURES: Record<MeasurementFailure, Advice> = {
  missing: {
    title: 'The clicks were not heard',
    detail: 'Turn the volume up, and hold the earbud right against the microphone.',
  },
  weak: {
    title: 'The clicks were too faint',
    detail: 'Turn the volume up, or find a quieter place.',
  },
  scattered: {
    title: 'The readings did not agree',
    detail: 'Close other apps, and hold the earbud still.',
  },
  silent: {
    title: 'The microphone is silent',
    detail: 'Another app may be using it. End any call or recording.',
  },
  route: {
    title: 'The headphones changed',
    detail: 'Measure with the ones that you will practise with.',
  },
  interrupted: {
    title: 'A call or another app took the sound',
    detail: 'Measure again when it has finished.',
  },
  background: {
    title: 'Measuring was interrupted',
    detail: 'Keep Andante on screen for the five clicks.',
  },
  feedback: { title: 'That was too loud', detail: 'Turn the volume down a little.' },
  failed: {
    title: 'The audio is not responding',
    detail: 'Close other apps that use the microphone.',
  },
};

const MICROPHONES: Record<AudioRoute['input'], string> = {
  external: 'Use the microphone on the cable or headset.',
  'built-in': 'Use this device’s own microphone, usually by the charging port.',
};

export function getInstructions(
  step: CalibrationStep,
  route: AudioRoute,
): Advice & { eyebrow: string; icon: IconName } {
  switch (step.name) {
    case 'ready':
    case 'measuring':
      return {
        eyebrow: step.name === 'ready' ? 'Step 1 of 2' : 'Step 1 of 2 · Measuring',
        icon: 'mic',
        title: 'Hold one earbud against the microphone',
        detail: `Take the headphones out of your ears and turn the volume up. ${MICROPHONES[route.input]} Five short clicks will play.`,
      };
    case 'failed': {
      const { title, detail } = FAILURES[step.failure];
      return {
        eyebrow: 'Step 1 of 2 · Nothing was saved',
        icon: 'refresh',
        title,
        detail: `${detail} Keep the headphones out of your ears.`,
      };
    }
    case 'measured':
      return {
        eyebrow: `Your device’s own delay: ${step.measurement.latencyMs} ms`,
        icon: 'headset',
        title: 'Turn the volume down, then put the headphones in',
        detail: 'Nothing plays until you continue. Then you will hear your own voice.',
      };
    case 'tuning':
      return {
        eyebrow: 'Step 2 of 2',
        icon: 'ear',
        title: 'Fine-tune by ear',
        detail: 'Speak, and adjust only if the echo seems early or late. Leaving it at 0 is fine.',
      };
  }
}
