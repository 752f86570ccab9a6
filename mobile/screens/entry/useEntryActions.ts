import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ConfirmDialog';
import { useToast } from '@/components/Toast';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useDeleteEntry, useSubmitEntry } from '@/hooks/useEntryEditing';
import { useFormat } from '@/hooks/useFormat';
import { useViolationMessage } from '@/hooks/useViolationMessage';
import { getValidationMessage } from '@/i18n/errorMessages';
import { type EntryFormOutput, toEntryInput } from '@/lib/domain/entryForm';
import type { EntryRecord } from '@/lib/domain/records';
import { RuleViolation } from '@/lib/domain/RuleViolation';
import { getEntryHours } from '@/lib/domain/totals';

import type { EntryEditor } from './useEntryEditor';

/** The actions that end an edit. Each leaves the screen on success and keeps the form on failure. */
export function useEntryActions(editor: EntryEditor) {
  const { base, form, stored, isChanged, preview, autosave, attachment } = editor;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const confirm = useConfirm();
  const { formatDate, formatHours, formatWeekday } = useFormat();
  const { describeError, describeViolation } = useViolationMessage();
  const submission = useSubmitEntry();
  const deletion = useDeleteEntry();
  const isLeaving = useRef(false);
  /** The copy dates of a save that was rejected because the stored entry had changed. */
  const [rejectedCopyDates, setRejectedCopyDates] = useState<string[] | null>(null);
  const { allowLeaving } = useDiscardGuard(isChanged || attachment.isImporting, () => {
    autosave.discardDraft().catch(toast.showError);
  });

  async function runAndGoBack(action: () => Promise<unknown>, copyDates: string[] = []) {
    if (isLeaving.current) return;
    isLeaving.current = true;
    try {
      await action();
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      isLeaving.current = false;
      const hasChanged = error instanceof RuleViolation && error.violation.code === 'entry_changed';
      if (!hasChanged) toast.showError(describeError(error));
      // Invalid times are fixed first, since they could not be the version to keep.
      else if (preview?.violation) toast.showError(describeViolation(preview.violation));
      else setRejectedCopyDates(copyDates);
    }
  }

  function showSaveToast(entry: EntryRecord, copyDates: string[], skippedDates: string[]) {
    if (skippedDates.length > 0) {
      const days = skippedDates.map((date) => formatWeekday(date)).join(', ');
      return toast.showError(t('entry.copy.skipped', { days }));
    }
    const toastValues = { hours: formatHours(getEntryHours(entry)), date: formatDate(entry.date) };
    const count = copyDates.length;
    toast.showSuccess(count > 0 ? t('entry.copy.done', { count }) : t('entry.saved', toastValues));
  }

  function submitForm(replacedVersion: EntryRecord | null, copyDates: string[]) {
    const writeEntry = async (output: EntryFormOutput) => {
      const { entry, skippedDates } = await submission.mutateAsync({
        input: toEntryInput(base, output),
        baseVersion: base.version,
        replacedVersion,
        // Saving a rejected entry sends it again.
        isChanged: isChanged || stored?.entry.syncState === 'rejected',
        copyDates,
      });
      showSaveToast(entry, copyDates, skippedDates);
    };
    return form.handleSubmit(
      (output) => runAndGoBack(() => autosave.runFinalWrite(() => writeEntry(output)), copyDates),
      (errors) => toast.showError(getValidationMessage(t, Object.values(errors)[0]?.message)),
    )();
  }

  async function deleteEntry() {
    if (!stored) return;
    const hours = formatHours(getEntryHours(stored.entry));
    const isConfirmed = await confirm({
      icon: 'trash-2',
      isDestructive: true,
      title: t('entry.delete.title'),
      message: t('entry.delete.message', { hours, site: stored.entry.siteName }),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await runAndGoBack(async () => {
      await autosave.runFinalWrite(() => deletion.mutateAsync(base.entryId));
      toast.showSuccess(t('entry.delete.done'));
    });
  }

  function chooseVersion(choice: 'local' | 'remote') {
    setRejectedCopyDates(null);
    if (choice === 'local') void submitForm(stored?.base.version ?? null, rejectedCopyDates ?? []);
    else if (stored) editor.setBase(stored.base);
    else void runAndGoBack(autosave.discardDraft);
  }

  return {
    isSaving: submission.isPending,
    isChoosingVersion: rejectedCopyDates !== null,
    saveEntry: (copyDates: string[]) => submitForm(base.version, copyDates),
    deleteEntry,
    deferEdit: () => runAndGoBack(autosave.deferDraft),
    chooseVersion,
    cancelVersionChoice: () => setRejectedCopyDates(null),
  };
}
