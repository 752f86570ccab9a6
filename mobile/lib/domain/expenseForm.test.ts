import { createExpenseValues, expenseFormSchema, isExpenseChanged } from './expenseForm';

const VALUES = { ...createExpenseValues('expense'), amount: '18,50' };

test('an expense is stored in cents, with no photoId when it has no receipt', () => {
  expect(expenseFormSchema.parse(VALUES)).toStrictEqual({
    id: 'expense',
    category: 'meal',
    amountCents: 1850,
    note: '',
  });
});

test.each(['-5', '100000.01', ''])('the amount "%s" is refused', (amount) => {
  expect(expenseFormSchema.safeParse({ ...VALUES, amount }).success).toBe(false);
});

test('the same amount written another way is not a change', () => {
  const expense = expenseFormSchema.parse(VALUES);
  expect(isExpenseChanged({ ...VALUES, amount: '18.5' }, expense)).toBe(false);
  expect(isExpenseChanged({ ...VALUES, amount: '18.51' }, expense)).toBe(true);
});
