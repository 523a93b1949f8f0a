import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { OUTLINES } from '@/content/catalogue';
import { type TextError, type TextFields, validateText } from '@/lib/ownTexts';
import { selectNewDrafts } from '@/stores/ownTextStore';
import type { RootRoutes } from '@/types/navigation';

import { useOwnTexts, useStores } from '../useStores';

const EMPTY_FIELDS: TextFields = { title: '', body: '' };

export type EditorError = TextError | 'writeFailed';

/** The editor's fields, each change to which is stored as a draft. Own texts must have loaded. */
export function useTextEditor(params: RootRoutes['TextEditor']) {
  const { ownTexts } = useStores();
  const outline = OUTLINES.find(({ id }) => id === params?.outlineId);
  const [id] = useState(() => {
    const state = ownTexts.getState();
    const requested = [...state.drafts, ...state.texts].find((text) => text.id === params?.id);
    // "New text" resumes the latest draft that was never saved.
    const resumedDraft = outline || params?.isBlank ? undefined : selectNewDrafts(state)[0];
    return (requested ?? resumedDraft)?.id ?? randomUUID();
  });
  const savedText = useOwnTexts(({ texts }) => texts.find((text) => text.id === id));
  const draft = useOwnTexts(({ drafts }) => drafts.find((text) => text.id === id));
  const otherTextCount = useOwnTexts(({ texts }) => texts.filter((text) => text.id !== id).length);
  const [isNew] = useState(!savedText);
  const [isResumed] = useState(!savedText && draft !== undefined);
  const [saveError, setSaveError] = useState<EditorError | null>(null);

  const initialFields = savedText ?? outline ?? EMPTY_FIELDS;
  const { title, body } = draft ?? initialFields;
  const validationError = validateText({ title, body }, otherTextCount);
  const isBlankBody = validationError === 'noWords' && body.trim() === '';

  function changeFields(change: Partial<TextFields>) {
    const fields = { title, body, ...change };
    const isUnchanged = fields.title === initialFields.title && fields.body === initialFields.body;
    setSaveError(null);
    if (isUnchanged) ownTexts.discardDraft(id);
    else ownTexts.saveDraft(id, fields);
  }

  /** Resolves with whether the text is stored. */
  async function saveText(): Promise<boolean> {
    const isStored = !validationError && (await ownTexts.saveText(id, { title, body }));
    setSaveError(isStored ? null : (validationError ?? 'writeFailed'));
    return isStored;
  }

  return {
    id,
    isNew,
    isResumed,
    fields: { title, body },
    hasDraft: draft !== undefined,
    // A blank body is an error only once Save has been pressed.
    error: saveError ?? (isBlankBody ? null : validationError),
    changeFields,
    saveText,
    discardDraft: () => changeFields(initialFields),
  };
}
