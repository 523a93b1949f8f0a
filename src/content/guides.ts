import { Platform } from 'react-native';

export type Guide = { heading: string; text: string }[];

export const NOT_MEDICAL =
  'Andante is not a medical device and does not replace therapy. Use it alongside a speech and language therapist.';

const VIBRATION_ADVICE =
  Platform.OS === 'android'
    ? 'Battery Saver stops the vibration, and so does turning off media vibration in your device’s settings.'
    : 'The beat vibrates only on a device that can, with vibration turned on in its settings.';

const DAF_GUIDE: Guide = [
  {
    heading: 'What it is',
    text: 'Delayed auditory feedback plays your voice back a moment after you speak. Some people who stutter find that it slows and steadies their speech. It does not help everyone, and its effect can fade with time. During a silent block it has nothing to play.',
  },
  {
    heading: 'How to practise',
    text: 'Press Start and speak: answer the question, or talk about anything. 50–75 ms suits an ordinary pace, and 150–200 ms suits slow, stretched speech. Let the echo set your pace; there is no need to talk over it.',
  },
  {
    heading: 'Pitch and mute',
    text: 'The Sound button makes the echo lower or higher. “Mute echo” lets you carry on without it for a while, in the same session.',
  },
  {
    heading: 'Your ears',
    text: 'Use wired or USB headphones. Begin with the volume low and raise the level only until the echo is clear. Stop if it feels uncomfortable.',
  },
];

const PACED_GUIDE: Guide = [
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
    text: 'Pause, go back a sentence or skip ahead. In Options, “Wait for me” holds each sentence until you are ready, and “My taps” lets you tap the circle for each syllable, with no clock at all.',
  },
  {
    heading: 'Feeling and hearing the beat',
    text: `${VIBRATION_ADVICE} Options also has a soft tick, and DAF with the beat.`,
  },
];

const ONSET_GUIDE: Guide = [
  {
    heading: 'What it is for',
    text: 'A word that starts with a push can tighten into a block. Easy onset is practice at starting softly instead, so that you have another way into a hard word.',
  },
  {
    heading: 'How to practise',
    text: 'Breathe in quietly. Let a little air out first, then ease your voice in on top of it, like turning up a dimmer. Keep your throat, jaw and lips loose. Rest for a moment between tries. A phrase or sentence gets one result, however long it takes.',
  },
  {
    heading: 'Reading the meter',
    text: 'The line follows how your loudness rises, and the dashed curve shows a gentle start. A rise of 120 ms or more counts as gentle: that is about an eighth of a second. Hold the microphone about a hand’s length away.',
  },
  {
    heading: 'What it cannot tell',
    text: 'The meter hears loudness only and cannot feel tension. On single sounds and words, a silent block of over about 1.5 seconds counts as a new try. A very short word can read as too sudden, and a voice nearly as loud as yours can pass for you. In the first exercises, so can a loud breath in. If a start felt easy and the meter disagrees, trust what you felt.',
  },
];

const READ_GUIDE: Guide = [
  {
    heading: 'How to practise',
    text: 'Read aloud as each word lights. Choose a pace that leaves you room, and change it whenever you like. Nothing is scored.',
  },
  {
    heading: 'The three levels',
    text: 'Level 1 texts have about 80 words, in short sentences. Level 2 has about 150 and level 3 about 250, and the sentences grow with them.',
  },
  {
    heading: 'If you lose your place',
    text: 'Tap any word to go on from there, or use “Back a sentence”. In Options, “Wait for me” holds each sentence until you are ready.',
  },
  {
    heading: 'With DAF',
    text: '“DAF while reading” plays your voice back a moment later, through wired or USB headphones. Without it, the microphone stays off.',
  },
];

const OWN_TEXTS_GUIDE: Guide = [
  {
    heading: 'What to write',
    text: 'Anything that you need to say: your name, a phone call, a talk, or words you find hard. Type it or paste it. For a list, put one item on each line, with no full stops.',
  },
  {
    heading: 'Numbers and names',
    text: 'Paced speech spells numbers out as they are said. If you say one differently, write it in words. If a word is split wrongly, tap it to correct it in all your texts.',
  },
  {
    heading: 'What is free',
    text: 'Writing texts and using them in Paced speech is free. Read aloud and Easy onset open them with the unlock.',
  },
];

export const HELP_TOPICS = {
  daf: { title: 'DAF', guide: DAF_GUIDE },
  paced: { title: 'Paced speech', guide: PACED_GUIDE },
  onset: { title: 'Easy onset', guide: ONSET_GUIDE },
  read: { title: 'Read aloud', guide: READ_GUIDE },
  ownTexts: { title: 'My texts', guide: OWN_TEXTS_GUIDE },
};
