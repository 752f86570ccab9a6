import { useTranslation } from 'react-i18next';

import { AnimatedItem } from '@/components/AnimatedItem';
import { AnimatedCard } from '@/components/Card';
import { Divider, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useRuntime';
import { truncateText } from '@/i18n/truncateText';
import type { Expense } from '@/lib/api/generated';
import { createExpenseValues } from '@/lib/domain/expenseForm';
import { LIMITS } from '@/lib/domain/limits';
import { sumBy } from '@/lib/domain/totals';

import { EXPENSE_ICONS } from './expenseCategories';
import type { EntryEditor } from './useEntryEditor';

export function ExpensesCard({ editor }: { editor: EntryEditor }) {
  const { isReadOnly, expenseEditor } = editor;
  const { expenses } = editor.values;
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const { formatMoney, formatMoneyInput } = useFormat();
  if (isReadOnly && expenses.length === 0) return null;
  const isFull = expenses.length >= LIMITS.expensesPerEntry;
  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('entry.expenses.add'),
    onPress: () => expenseEditor.openSheet(createExpenseValues(createUuid())),
  };

  function openExpense({ id, category, amountCents, note, photoId }: Expense) {
    const amount = formatMoneyInput(amountCents);
    expenseEditor.openSheet({ id, category, amount, note, photoId: photoId ?? null });
  }

  return (
    <AnimatedCard>
      <SectionHeader
        isInCard
        title={t('entry.expenses.title')}
        action={isReadOnly || isFull ? undefined : addAction}
      />
      {expenses.length === 0 && <Text variant="caption">{t('entry.expenses.empty')}</Text>}
      {expenses.map((expense) => (
        <AnimatedItem key={expense.id}>
          <ListRow
            isCompact
            icon={EXPENSE_ICONS[expense.category]}
            tone="neutral"
            title={t(`common.expenseCategory.${expense.category}`)}
            subtitle={[
              truncateText(expense.note),
              expense.photoId && t('entry.expenses.hasReceipt'),
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={<Text variant="label">{formatMoney(expense.amountCents)}</Text>}
            onPress={() => openExpense(expense)}
          />
        </AnimatedItem>
      ))}
      {expenses.length > 1 && (
        <>
          <Divider />
          <Row gap="md" justifyContent="space-between">
            <Text variant="label">{t('entry.expenses.total')}</Text>
            <Text variant="label" weight="bold">
              {formatMoney(sumBy(expenses, ({ amountCents }) => amountCents))}
            </Text>
          </Row>
        </>
      )}
      {isFull && !isReadOnly && (
        <Text variant="caption">
          {t('entry.expenses.limit', { limit: LIMITS.expensesPerEntry })}
        </Text>
      )}
    </AnimatedCard>
  );
}
