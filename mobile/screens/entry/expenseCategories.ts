import type { IconName } from '@/components/Icon';
import type { ExpenseCategory } from '@/lib/api/generated';

export const EXPENSE_ICONS: Record<ExpenseCategory, IconName> = {
  meal: 'coffee',
  tools: 'tool',
  parking: 'truck',
  lodging: 'home',
  other: 'tag',
};

export const EXPENSE_CATEGORIES = Object.keys(EXPENSE_ICONS) as ExpenseCategory[];
