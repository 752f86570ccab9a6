import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'fast-deep-equal';
import { useLayoutEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useDraftAutosave } from '@/hooks/useDraftAutosave';
import { useDateRestriction, useStoredEntry } from '@/hooks/useEntryEditing';
import { useEntryPreview } from '@/hooks/useEntryPreview';
import {
  distanceSchema,
  type EntryDraft,
  entryFormSchema,
  type EntryFormValues,
  toShiftInput,
} from '@/lib/domain/entryForm';
import { hasSameEnteredContent } from '@/lib/domain/entryMerge';
import { isExpenseChanged } from '@/lib/domain/expenseForm';
import type { EntryPreview } from '@/lib/operations/buildEntry';

import { useExpenseEditor } from './useExpenseEditor';
import { usePhotoAttachment } from './usePhotoAttachment';

/** The editor's form, and the state derived from it and from the stored entry. */
export function useEntryEditor(initialDraft: EntryDraft) {
  const [base, setBase] = useState(initialDraft.base);
  const form = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: initialDraft.values,
    mode: 'onChange',
  });
  const values = useWatch({ control: form.control }) as EntryFormValues;
  const expenseEditor = useExpenseEditor(initialDraft.openExpense);
  const isChanged = !isEqual(values, base.values);

  const storedQuery = useStoredEntry(base.entryId);
  const stored = storedQuery.data;
  const dateRestriction = useDateRestriction(values.date);
  const isDateChanged = values.date !== stored?.entry.date;
  const restriction = stored?.restriction ?? (isDateChanged ? dateRestriction : null);
  const isReadOnly = restriction !== null;

  const openExpense = expenseEditor.isOpen ? expenseEditor.values : null;
  const listedExpense = values.expenses.find(({ id }) => id === openExpense?.id);
  const hasDraft = isChanged || (!!openExpense && isExpenseChanged(openExpense, listedExpense));
  const autosave = useDraftAutosave({ base, values, openExpense }, hasDraft);
  const attachment = usePhotoAttachment(base.entryId, autosave.runPicker);

  const enteredKm = distanceSchema.safeParse(values.distance).data ?? null;
  const shiftInput = values.siteId ? toShiftInput(base, values, enteredKm) : null;
  const previewQuery = useEntryPreview(shiftInput);
  // An unchanged entry shows its stored hours, which another time zone could compute differently.
  const isShownAsStored = stored && !isChanged && !stored.entry.isOverlapping;
  const preview: EntryPreview | undefined = isShownAsStored
    ? { entry: stored.entry, violation: null }
    : (previewQuery.data ?? undefined);

  // Without unsaved changes, the form is reset to each version pulled from another phone.
  const canRebase = stored && base.version && !hasDraft && !expenseEditor.isOpen;
  if (canRebase && !hasSameEnteredContent(base.version, stored.base.version)) setBase(stored.base);
  useLayoutEffect(() => {
    if (base !== initialDraft.base) form.reset(base.values);
  }, [base, initialDraft.base, form]);

  return {
    base,
    form,
    values,
    isChanged,
    /** Undefined until it is read. */
    stored,
    storedQuery,
    restriction,
    isReadOnly,
    shiftInput,
    preview,
    previewQuery,
    expenseEditor,
    autosave,
    attachment,
    /** Replaces the form's content. */
    setBase,
  };
}

export type EntryEditor = ReturnType<typeof useEntryEditor>;
