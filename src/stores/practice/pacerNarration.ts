import type { Stores } from '../stores';
import type { PacerController } from './pacerController';

/** Above this rate a screen reader cannot keep up with single words. */
const MAX_WORD_ANNOUNCEMENT_RATE = 80;

/** Announces each sentence before it is spoken and, at slow rates, each word at its first unit. */
export function connectNarration(
  pacer: PacerController,
  announcements: Stores['announcements'],
  getRatePerMinute: () => number,
) {
  pacer.subscribe(({ step, sentences, isRunning }, previous) => {
    const sentence = sentences[step.sentenceIndex];
    if (!isRunning || step === previous.step || !sentence?.text) return;
    if (step.phase === 'awaitingReady')
      return announcements.announce(sentence.text, { queue: true });

    const isSpeaking = announcements.getRemainingSpeechMs() > 0;
    const isSlow = getRatePerMinute() <= MAX_WORD_ANNOUNCEMENT_RATE;
    if (step.phase !== 'highlighted' || isSpeaking || !isSlow) return;
    const word = sentence.words.find(({ firstUnitIndex }) => firstUnitIndex === step.unitIndex);
    if (word) announcements.announce(word.units.join(''));
  });
}
