import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/Chips';
import { useConfirm } from '@/components/ConfirmDialog';
import { FormTextField } from '@/components/FormTextField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useConfirmDiscard } from '@/components/useDiscardGuard';
import type { Expense } from '@/lib/api/generated';
import { isExpenseChanged, upsertExpense } from '@/lib/domain/expenseForm';

import { EXPENSE_CATEGORIES, EXPENSE_ICONS } from './expenseCategories';
import { NoteField } from './NoteField';
import { PhotoGrid } from './PhotoGrid';
import type { EntryEditor } from './useEntryEditor';

function ExpenseFields({ editor }: { editor: EntryEditor }) {
  const { base, isReadOnly, attachment } = editor;
  const { form, values } = editor.expenseEditor;
  const { t } = useTranslation();
  const fieldProps = { control: form.control, isReadOnly };
  return (
    <>
      {!isReadOnly && (
        <ChoiceChips
          isLabelHidden
          label={t('entry.expenses.category')}
          options={EXPENSE_CATEGORIES.map((category) => ({
            value: category,
            label: t(`common.expenseCategory.${category}`),
            icon: EXPENSE_ICONS[category],
          }))}
          value={values.category}
          onChange={(category) => form.setValue('category', category)}
        />
      )}
      <FormTextField
        {...fieldProps}
        name="amount"
        label={t('entry.expenses.amount')}
        keypad="decimal"
        suffix="$"
        maxLength={12}
      />
      <NoteField {...fieldProps} name="note" label={t('entry.expenses.note')} />
      {(!isReadOnly || !!values.photoId) && (
        <>
          <Text variant="label">{t('entry.expenses.receipt')}</Text>
          <PhotoGrid
            entryId={base.entryId}
            photoIds={values.photoId ? [values.photoId] : []}
            target="receipt"
            maximumCount={1}
            attachment={attachment}
            isReadOnly={isReadOnly}
            onAdd={(photoId) => form.setValue('photoId', photoId)}
            onRemove={() => form.setValue('photoId', null)}
          />
        </>
      )}
    </>
  );
}

export function ExpenseSheet({ editor }: { editor: EntryEditor }) {
  const { isReadOnly, attachment } = editor;
  const { form, values, isOpen, closeSheet } = editor.expenseEditor;
  const { expenses } = editor.values;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const listedExpense = expenses.find(({ id }) => id === values.id);
  const isChanged = isExpenseChanged(values, listedExpense);

  function applyExpenses(newExpenses: Expense[]) {
    editor.form.setValue('expenses', newExpenses);
    closeSheet();
  }

  async function requestClose() {
    // The receipt being imported would otherwise be attached to the next expense that is opened.
    if (attachment.getPendingCount('receipt') > 0) return;
    if (!isChanged || (await confirmDiscard())) closeSheet();
  }

  async function removeExpense() {
    const isConfirmed = await confirm({
      icon: 'trash-2',
      isDestructive: true,
      title: t('entry.expenses.removeTitle'),
      confirmLabel: t('entry.expenses.removeConfirm'),
    });
    if (isConfirmed) applyExpenses(expenses.filter(({ id }) => id !== values.id));
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={requestClose}
      title={t(listedExpense ? 'entry.expenses.edit' : 'entry.expenses.add')}
      subtitle={isReadOnly ? t(`common.expenseCategory.${values.category}`) : undefined}
      footer={
        // An expense typed just before the connection dropped can still be added to the draft.
        (!isReadOnly || isChanged) && (
          <>
            <Button
              label={t('common.done')}
              isDisabled={attachment.isImporting}
              onPress={form.handleSubmit((expense) =>
                applyExpenses(upsertExpense(expenses, expense)),
              )}
            />
            {listedExpense && !isReadOnly && (
              <Button
                variant="dangerText"
                label={t('entry.expenses.remove')}
                isDisabled={attachment.isImporting}
                onPress={removeExpense}
              />
            )}
          </>
        )
      }
    >
      <ExpenseFields editor={editor} />
    </Sheet>
  );
}
