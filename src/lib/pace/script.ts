import type { ReadingText } from '@/types/content';

export interface ScriptSentence {
  /** What lights on each beat: syllables or words. A trailing space ends a word. */
  units: string[];
  text: string;
  paragraph: number;
}

export type Script = ScriptSentence[];

export function syllableScript(sentences: string[][]): Script {
  return sentences.map((units, paragraph) => ({ units, text: units.join(''), paragraph }));
}

export function wordScript({ body, syllables }: ReadingText): Script {
  let end = 0;
  let paragraph = 0;
  return syllables.map((sentence) => {
    const text = sentence.join('');
    const start = body.indexOf(text, end);
    if (body.slice(end, start).includes('\n')) paragraph++;
    end = start + text.length;
    return { units: text.match(/\S+ ?/g) ?? [], text, paragraph };
  });
}

/** Whether a dot is needed to show that the word goes on after this unit. */
export function isMidWord(units: string[], index: number): boolean {
  return index < units.length - 1 && !/[ -]$/.test(units[index] ?? '');
}

export function withDots(units: string[]): string {
  return units.map((unit, index) => (isMidWord(units, index) ? `${unit}·` : unit)).join('');
}

/** Splits a list's indices into runs. `endsRun` says whether a run stops after an index. */
export function indexRuns(length: number, endsRun: (index: number) => boolean): number[][] {
  const runs: number[][] = [];
  for (let index = 0; index < length; index++) {
    if (index === 0 || endsRun(index - 1)) runs.push([]);
    runs.at(-1)?.push(index);
  }
  return runs;
}

export function paragraphsOf(script: Script): number[][] {
  return indexRuns(script.length, (at) => script[at]?.paragraph !== script[at + 1]?.paragraph);
}
