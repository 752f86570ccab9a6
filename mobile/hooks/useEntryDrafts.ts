import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { listEntryDrafts, storeEntryDraft } from '@/lib/db/entryDraftRepository';
import type { EntryDraft, PhotoTarget } from '@/lib/domain/entryForm';
import { recoverInterruptedDraft } from '@/lib/operations/entryEditor';

import { useAccount } from './useAccount';
import { useLocalQuery } from './useLocalQuery';

const AUTOSAVE_DELAY_MS = 300;

export function useEntryDrafts(): EntryDraft[] {
  return useLocalQuery(['entryDrafts'], listEntryDrafts).data ?? [];
}

/** Calls `openEditor` after a launch if the app was killed during an edit. */
export function useInterruptedDraft(openEditor: (entryId: string) => void): void {
  const account = useAccount();
  const handleRecovery = useEffectEvent((entryId: string | null) => {
    if (entryId) openEditor(entryId);
  });
  useEffect(() => {
    recoverInterruptedDraft(account).then(
      (entryId) => handleRecovery(entryId),
      account.services.crashReporter.recordError,
    );
  }, [account]);
}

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

  async function autosave(): Promise<void> {
    if (isStopped.current) return;
    const isNeeded = latest.current.isDirty || photoTarget.current !== null;
    await writeDraft(isNeeded ? getDraft(false) : null).catch(services.crashReporter.recordError);
  }

  const handleAutosave = useEffectEvent(() => void autosave());
  useEffect(() => {
    latest.current = { state: { base, values, openExpense }, isDirty };
    // A clean editor can be left without a question, so its draft is deleted at once.
    if (!isDirty) return handleAutosave();
    const timer = setTimeout(() => handleAutosave(), AUTOSAVE_DELAY_MS);
    const subscription = AppState.addEventListener('change', () => handleAutosave());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [base, values, openExpense, isDirty]);

  /** Stops the autosave for good, unless `lastWrite` fails. */
  function stopAfter<Result>(lastWrite: () => Promise<Result>): Promise<Result> {
    isStopped.current = true;
    return lastWrite().catch((error: unknown) => {
      isStopped.current = false;
      void autosave();
      throw error;
    });
  }

  /** Stores the draft first, since Android can kill the app while `pick` has a picker open. */
  async function runPicker(target: PhotoTarget, pick: () => Promise<void>): Promise<void> {
    photoTarget.current = target;
    await autosave();
    await pick().finally(() => {
      photoTarget.current = null;
      return autosave();
    });
  }

  return {
    stopAfter,
    runPicker,
    discardDraft: () => stopAfter(() => writeDraft(null)),
    deferDraft: () => stopAfter(() => writeDraft(getDraft(true))),
  };
}

export type DraftAutosave = ReturnType<typeof useDraftAutosave>;
