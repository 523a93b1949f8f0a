import { useState } from 'react';

import type { PacerPractice } from '@/stores/practice/pacerPractice';

export type PacerSheet = 'options' | 'sound' | 'sets' | 'decks';

/** A pacer screen's open sheet. The Sound sheet holds the pacer with the echo on until it closes. */
export function usePacerSheets(practice: PacerPractice) {
  const [openSheet, setOpenSheet] = useState<PacerSheet | null>(null);

  function showSheet(sheet: PacerSheet) {
    if (sheet === 'sound') practice.hold();
    setOpenSheet(sheet);
  }

  function closeSheet() {
    practice.pause();
    setOpenSheet(null);
  }

  return { openSheet, showSheet, closeSheet };
}
