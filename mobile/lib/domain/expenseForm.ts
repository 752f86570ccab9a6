import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import type { Expense, ExpenseCategory } from '@/lib/api/generated';

import { createCentsSchema, notesSchema } from './fieldSchemas';
import { LIMITS } from './limits';

export const expenseFormSchema = z
  .object({
    id: z.string(),
    category: z.custom<ExpenseCategory>(),
    amount: createCentsSchema(LIMITS.expenseCents),
    note: notesSchema,
    photoId: z.string().nullable(),
  })
  .transform(({ amount, photoId, ...fields }): Expense => ({
    ...fields,
    amountCents: amount,
    ...(photoId && { photoId }),
  }));

export type ExpenseFormValues = z.input<typeof expenseFormSchema>;

export function createExpenseValues(id: string): ExpenseFormValues {
  return { id, category: 'meal', amount: '', note: '', photoId: null };
}

/** Replaces the expense that has the same id, or appends `expense`. */
export function upsertExpense(expenses: Expense[], expense: Expense): Expense[] {
  if (!expenses.some(({ id }) => id === expense.id)) return [...expenses, expense];
  return expenses.map((other) => (other.id === expense.id ? expense : other));
}

/** `expense` is the entry's expense with the form's id, or undefined for a new one. */
export function isExpenseChanged(values: ExpenseFormValues, expense: Expense | undefined): boolean {
  if (!expense) return values.amount !== '' || values.note !== '' || values.photoId !== null;
  return !isEqual(expenseFormSchema.safeParse(values).data, expense);
}
