import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';

import { Banner, TextField } from '@/components/ui';
import { useStores } from '@/hooks/useStores';
import { MAX_NOTE_LENGTH } from '@/lib/ranges';
import type { Session } from '@/lib/schemas';
import { splitGraphemes } from '@/lib/text/corrections';

/** A session's note, saved as it changes. */
export function NoteField({ session }: { session: Session }) {
  const { log } = useStores();
  // Local, since a value that passed through the sheet's portal would lag behind the keyboard.
  const [text, setText] = useState(session.note ?? '');
  const isTooLong = splitGraphemes(text).length > MAX_NOTE_LENGTH;

  function handleChangeText(nextText: string) {
    const note = splitGraphemes(nextText).slice(0, MAX_NOTE_LENGTH).join('');
    setText(nextText);
    log.updateSession(session.id, { note: note.trim() ? note : undefined });
  }

  return (
    <>
      <TextField
        label="Note"
        placeholder="Anything that you want to remember"
        multiline
        inputComponent={BottomSheetTextInput}
        value={text}
        isInvalid={isTooLong}
        onChangeText={handleChangeText}
      />
      {isTooLong && (
        <Banner
          icon="alert-circle"
          title="The note is too long"
          detail={`Only its first ${MAX_NOTE_LENGTH} characters are saved.`}
        />
      )}
    </>
  );
}
