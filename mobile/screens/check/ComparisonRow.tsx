import { useTranslation } from 'react-i18next';

import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/useFormat';
import type { EmployerComparison } from '@/lib/api/generated';
import { getComparisonStatus } from '@/lib/domain/comparison';
import { hasDifference } from '@/lib/domain/hoursCheck';

import { useDifferenceText } from './useDifferenceText';

interface ComparisonRowProps {
  comparison: EmployerComparison & { isSettled?: boolean };
  onPress?: () => void;
  /** Defaults to the employer's name. */
  title?: string;
  note?: string;
}

function StatusPill({ comparison }: Pick<ComparisonRowProps, 'comparison'>) {
  const { t } = useTranslation();
  const { formatSignedHours } = useFormat();
  const status = getComparisonStatus(comparison);
  if (comparison.isSettled) return <Pill icon="check" label={t('check.row.settled')} />;
  if (status === 'noFigure') return <Pill label={t('check.row.noFigure')} />;
  if (status === 'matches') {
    return <Pill tone="success" icon="check" label={t('check.row.matches')} />;
  }
  const label =
    status === 'notDeclared'
      ? t('check.row.notDeclared')
      : formatSignedHours(-(comparison.differenceHours ?? 0));
  return <Pill tone="danger" icon="alert-triangle" label={label} />;
}

export function ComparisonRow({ comparison, onPress, title, note }: ComparisonRowProps) {
  const { t } = useTranslation();
  const { formatHours } = useFormat();
  const describeDifference = useDifferenceText();
  const { employer, loggedHours, declaredHours, differenceHours, isSettled } = comparison;
  const logged = formatHours(loggedHours);
  const content = (
    <Column paddingVertical="md" gap="xxs">
      <ListRow
        isCompact
        title={title ?? employer}
        subtitle={
          declaredHours === null
            ? t('check.row.logged', { logged })
            : t('check.row.loggedAndDeclared', { logged, declared: formatHours(declaredHours) })
        }
        trailing={<StatusPill comparison={comparison} />}
      />
      {hasDifference(comparison) && (
        <Text variant="caption" color={isSettled ? 'mutedText' : 'danger'}>
          {describeDifference(differenceHours ?? 0)}
        </Text>
      )}
      {!!note && <Text variant="caption">{note}</Text>}
    </Column>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
