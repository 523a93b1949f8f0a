import { useState } from 'react';
import { useStore } from 'zustand';

import { BEGINNING, type Place, sentenceBack } from '@/lib/pace/place';
import { wordScript } from '@/lib/pace/script';
import type { ReadingText } from '@/types/content';

import { useEcho } from '../audio/useEcho';
import { usePacer } from '../practice/usePacer';
import { usePractice, useSavedWith } from '../practice/usePractice';
import { useSetting, useStores } from '../useStores';

export function useReader(text: ReadingText) {
  const { device } = useStores();
  const [wpm] = useSetting('readWpm');
  const [finished, setFinished] = useState(false);
  // `refused` is off, with the reason on show.
  const [daf, setDaf] = useState<'on' | 'off' | 'refused'>('off');
  const dafOn = daf === 'on';
  const { practice, phase } = usePractice('read');
  const echo = useEcho({ onLost: practice.end });
  useSavedWith(practice, {
    textId: text.id,
    wpm,
    dafWhileReading: dafOn,
    delayMs: dafOn ? echo.plan.delayMs : null,
  });

  const script = wordScript(text);
  const running = phase === 'running';

  function finish() {
    echo.close();
    practice.end();
    setFinished(true);
  }

  const { place, moveTo } = usePacer({ script, perMinute: wpm, running, onEnd: finish });
  const hasMoved = useStore(place, ({ sentence, unit }) => sentence + unit > 0);

  function goTo(next: Place) {
    setFinished(false);
    moveTo(next);
  }

  async function read() {
    if (dafOn && (await echo.open()) !== 'open') return;
    if (finished) goTo(BEGINNING);
    practice.run();
  }

  function pause() {
    echo.close();
    practice.pause();
  }

  async function openEchoMidSession() {
    // The permission dialog covers the text, so the session pauses until it closes.
    const needsPermission = device.getState().permission !== 'granted';
    if (needsPermission) practice.pause();
    const result = await echo.open();
    if (result === 'refused') setDaf('refused');
    if (needsPermission && result !== 'dropped') practice.run();
  }

  async function switchDaf(on: boolean) {
    if (on && echo.blocked) return setDaf(daf === 'refused' ? 'off' : 'refused');
    setDaf(on ? 'on' : 'off');
    if (!on) return echo.close();
    if (practice.getState().phase === 'running') await openEchoMidSession();
  }

  return {
    practice,
    running,
    finished,
    underWay: !finished && (phase !== 'idle' || hasMoved),
    script,
    place,
    echo,
    dafOn,
    problems: daf === 'off' ? [] : echo.problems,
    read,
    pause,
    goTo,
    backASentence: () => goTo(sentenceBack(place.getState())),
    switchDaf,
  };
}
