import { useEffect, useEffectEvent, useState } from 'react';

import { useSessionStore } from '@/context/StorageContext';
import { MAX_NOTE_LENGTH, type Session } from '@/services/storage/session';

/** Every edit is written at once, so that neither leaving the screen nor a kill can lose it. */
export function useNote(session: Session) {
  const store = useSessionStore();
  const [note, setNote] = useState(() => store.getUnsavedNote(session.id) ?? session.note);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function saveNote(text: string) {
    store.updateNote(session.id, text).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }

  function editNote(input: string) {
    // Text that an input method is still composing can exceed the field's `maxLength`.
    const text = input.slice(0, MAX_NOTE_LENGTH);
    setNote(text);
    saveNote(text);
  }

  const retryFailedSave = useEffectEvent(() => {
    const unsavedNote = store.getUnsavedNote(session.id);
    if (unsavedNote !== undefined) saveNote(unsavedNote);
  });
  useEffect(() => retryFailedSave(), []);

  return { note, editNote, hasSaveFailed };
}
