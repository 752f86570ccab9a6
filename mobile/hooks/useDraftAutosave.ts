import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { storeEntryDraft } from '@/lib/db/entryDraftRepository';
import type { EntryDraft, PhotoTarget } from '@/lib/domain/entryForm';

import { useAccount } from './useAccount';

const AUTOSAVE_DELAY_MS = 300;

type EditorState = Pick<EntryDraft, 'base' | 'values' | 'openExpense'>;

/** Keeps the editor's state in the database for as long as it has unsaved changes. */
export function useDraftAutosave({ base, values, openExpense }: EditorState, isDirty: boolean) {
  const { database, services } = useAccount();
  const latest = useRef({ state: { base, values, openExpense }, isDirty });
  const photoTarget = useRef<PhotoTarget | null>(null);
  const isStopped = useRef(false);

  function writeDraft(draft: EntryDraft | null): Promise<void> {
    return database.transaction((db) => storeEntryDraft(db, base.entryId, draft));
  }

  function getDraft(isDeferred: boolean): EntryDraft {
    return { ...latest.current.state, photoTarget: photoTarget.current, isDeferred };
  }

  async function saveDraft(): Promise<void> {
    if (isStopped.current) return;
    const isNeeded = latest.current.isDirty || photoTarget.current !== null;
    await writeDraft(isNeeded ? getDraft(false) : null).catch(services.crashReporter.recordError);
  }

  const handleAutosave = useEffectEvent(() => void saveDraft());
  useEffect(() => {
    latest.current = { state: { base, values, openExpense }, isDirty };
    // A pristine editor closes without a confirmation, so its draft is deleted at once.
    if (!isDirty) return handleAutosave();
    const timer = setTimeout(() => handleAutosave(), AUTOSAVE_DELAY_MS);
    const subscription = AppState.addEventListener('change', () => handleAutosave());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [base, values, openExpense, isDirty]);

  /** Disables the autosave permanently, unless `finalWrite` fails. */
  function runFinalWrite<Result>(finalWrite: () => Promise<Result>): Promise<Result> {
    isStopped.current = true;
    return finalWrite().catch((error: unknown) => {
      isStopped.current = false;
      void saveDraft();
      throw error;
    });
  }

  /** Stores the draft first, since Android can kill the app while `openPicker` is pending. */
  async function runPicker(target: PhotoTarget, openPicker: () => Promise<void>): Promise<void> {
    photoTarget.current = target;
    await saveDraft();
    await openPicker().finally(() => {
      photoTarget.current = null;
      return saveDraft();
    });
  }

  return {
    runFinalWrite,
    runPicker,
    discardDraft: () => runFinalWrite(() => writeDraft(null)),
    deferDraft: () => runFinalWrite(() => writeDraft(getDraft(true))),
  };
}

export type DraftAutosave = ReturnType<typeof useDraftAutosave>;
