import type { Tool } from '@/lib/records';

export type Guide = { heading: string; text: string }[];

export const NOT_MEDICAL =
  'Andante is not a medical device and does not replace therapy. Use it alongside a speech and language therapist.';

export const TOOL_GUIDES: Record<Tool, Guide> = {
  daf: [
    {
      heading: 'What it is',
      text: 'Delayed auditory feedback plays your voice back a moment after you speak. Some people who stutter find that it slows and steadies their speech. It does not help everyone, and its effect can fade with time.',
    },
    {
      heading: 'Choosing a delay',
      text: '50–75 ms suits an ordinary pace. 150–200 ms suits slow, stretched speech. Let the echo set your pace; there is no need to talk over it.',
    },
    {
      heading: 'Your ears',
      text: 'Use wired or USB headphones. Begin with the volume low and raise the level only until the echo is clear. Stop if it feels uncomfortable.',
    },
  ],
  paced: [
    {
      heading: 'What it is',
      text: 'You say one syllable on each beat. An even rhythm gives every syllable its own time.',
    },
    {
      heading: 'How to practise',
      text: 'Stretch each syllable until the next beat, and join it to the one that follows so that your voice keeps going. Start slowly, at 60 to 80 syllables a minute (SPM), and go faster only when that feels easy.',
    },
    {
      heading: 'If you block',
      text: 'Pause, begin the sentence again or skip ahead. “Time to breathe” counts you in and rests for two beats between sentences.',
    },
  ],
  onset: [
    {
      heading: 'How to practise',
      text: 'Breathe in quietly. Let a little air out first, then ease your voice in on top of it, like turning up a dimmer. Keep your throat, jaw and lips loose, and leave a short rest between tries.',
    },
    {
      heading: 'Reading the meter',
      text: 'The line follows how your loudness rises. A rise of 120 ms or more counts as gentle. It works best in a quiet room, with the microphone about a hand’s length away.',
    },
    {
      heading: 'What it cannot tell',
      text: 'The meter hears loudness only and cannot feel tension. If a start felt easy and the meter disagrees, trust what you felt.',
    },
  ],
  read: [
    {
      heading: 'How to practise',
      text: 'Read aloud as each word lights. Choose a pace that leaves you room, and change it whenever you like. Nothing is scored.',
    },
    {
      heading: 'If you lose your place',
      text: 'Tap any word to go on from there, or use “Back a sentence”. Pause keeps your place.',
    },
    {
      heading: 'With DAF',
      text: '“DAF while reading” plays your voice back a moment later, through wired or USB headphones. Without it, the microphone stays off.',
    },
  ],
};

export const BACKUP_GUIDE: Guide = [
  {
    heading: 'Only if you turn it on',
    text: 'Your log and settings stay on this device. If you use the system backup (iCloud or Google), they are part of it and come back on a new device.',
  },
  {
    heading: 'What does not come back',
    text: 'Calibration belongs to one device, so measure again on a new one. The unlock comes from your app store: choose Restore.',
  },
];

export const DISCLAIMER_GUIDE: Guide = [
  { heading: 'For practice', text: NOT_MEDICAL },
  {
    heading: 'Your own pace',
    text: 'These exercises are commonly used in speech therapy. They suit some people and not others, and no result is promised. Stop whenever your voice or ears feel strained.',
  },
];

export const PRIVACY_GUIDE: Guide = [
  {
    heading: 'Your voice is never recorded',
    text: 'Sound is processed live, in memory, and is gone moments later.',
  },
  {
    heading: 'Nothing is sent',
    text: 'There is no account, advertising or analytics. The unlock is handled by your app store.',
  },
  {
    heading: 'Your log is yours',
    text: 'It stays on this device unless you turn on the system backup, and you can clear it at any time.',
  },
];
