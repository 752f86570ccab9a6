import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  createExpenseValues,
  expenseFormSchema,
  type ExpenseFormValues,
} from '@/lib/domain/expenseForm';

/** The expense sheet's form. It lives in the entry editor so that the draft includes it. */
export function useExpenseEditor(restoredValues: ExpenseFormValues | null) {
  const [isOpen, setIsOpen] = useState(restoredValues !== null);
  const form = useForm({
    resolver: zodResolver(expenseFormSchema),
    defaultValues: restoredValues ?? createExpenseValues(''),
  });
  const values = useWatch({ control: form.control }) as ExpenseFormValues;

  return {
    form,
    values,
    isOpen,
    openSheet(initialValues: ExpenseFormValues) {
      form.reset(initialValues);
      setIsOpen(true);
    },
    closeSheet: () => setIsOpen(false),
  };
}
