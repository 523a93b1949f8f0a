import { createStore } from 'zustand';

import { canStoreDraft, resolveTitle, type TextFields } from '@/lib/ownTexts';
import type { OwnText } from '@/lib/schemas';
import type { StorageReadError } from '@/services/storage/bulkReader';
import type { Repository } from '@/services/storage/repository';

import type { PendingWrites } from './pendingWrites';

interface OwnTextState {
  isLoaded: boolean;
  /** Most recently edited first. */
  texts: OwnText[];
  /** Unsaved editor contents. A draft has the id of the text that it will become. */
  drafts: OwnText[];
  readError: StorageReadError | null;
}

const sortNewestFirst = (texts: OwnText[]) =>
  texts.sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
const omitText = (texts: OwnText[], id: string) => texts.filter((text) => text.id !== id);
const upsertText = (texts: OwnText[], text: OwnText) =>
  sortNewestFirst([text, ...omitText(texts, text.id)]);

/** `body` is last, so that a truncated value still has every other field. */
function buildText(id: string, { title, body }: TextFields): OwnText {
  return { id, updatedAt: new Date().toISOString(), title, body };
}

/** The drafts of texts that have never been saved. */
export const selectNewDrafts = ({ drafts, texts }: OwnTextState) =>
  drafts.filter((draft) => !texts.some(({ id }) => id === draft.id));

export function createOwnTextStore(repository: Repository, writes: PendingWrites) {
  const store = createStore<OwnTextState>(() => ({
    isLoaded: false,
    texts: [],
    drafts: [],
    readError: null,
  }));
  const { setState } = store;

  async function load() {
    const drafts = await repository.textDrafts.readAll();
    const { texts, readError } = await repository.texts.readAll();
    setState((state) => ({
      isLoaded: true,
      texts: sortNewestFirst(texts),
      // A draft in memory is newer than its stored copy.
      drafts: state.drafts.reduce(upsertText, sortNewestFirst(drafts.texts)),
      readError: readError ?? drafts.readError,
    }));
  }

  function saveDraft(id: string, fields: TextFields) {
    const draft = buildText(id, fields);
    setState(({ drafts }) => ({ drafts: upsertText(drafts, draft) }));
    if (!canStoreDraft(fields)) return;
    const execute = () => repository.textDrafts.writeText(draft);
    void writes.runWrite({ kind: 'textDraft', id, execute });
  }

  function discardDraft(id: string) {
    setState(({ drafts }) => ({ drafts: omitText(drafts, id) }));
    const execute = () => repository.textDrafts.removeText(id);
    void writes.runWrite({ kind: 'textDraft', id, execute });
  }

  async function writeText(text: OwnText) {
    await repository.texts.writeText(text);
    setState(({ texts }) => ({ texts: upsertText(texts, text) }));
  }

  /** Stores validated `fields`, then discards their draft. Resolves with whether it succeeded. */
  async function saveText(id: string, fields: TextFields): Promise<boolean> {
    try {
      await writeText(buildText(id, { ...fields, title: resolveTitle(fields) }));
    } catch {
      return false;
    }
    discardDraft(id);
    return true;
  }

  /** A deleted text exists only in memory, so a failed write is kept for a retry. */
  const restoreText = (text: OwnText) =>
    writes.runWrite({ kind: 'text', id: text.id, execute: () => writeText(text) });

  /** Resolves with whether the text was removed. */
  async function removeText(id: string): Promise<boolean> {
    try {
      await repository.texts.removeText(id);
    } catch {
      return false;
    }
    setState(({ texts }) => ({ texts: omitText(texts, id) }));
    discardDraft(id);
    return true;
  }

  return {
    ...store,
    load,
    saveDraft,
    discardDraft,
    saveText,
    removeText,
    restoreText,
    skipUnreadable: () => repository.skipFailedKeys().then(load),
  };
}
