import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Column, Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/useFormat';
import type { EmployerComparison } from '@/lib/api/generated';
import { getComparisonStatus } from '@/lib/domain/comparison';
import { hasDifference } from '@/lib/domain/hoursCheck';

import { useDifferenceText } from './useDifferenceText';

// With less room than this at 100% text size, the pill wraps so that names are not split.
const MIN_NAME_WIDTH = 160;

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
  const { fontScale } = useWindowDimensions();
  const describeDifference = useDifferenceText();
  const { employer, loggedHours, declaredHours, differenceHours, isSettled } = comparison;
  const logged = formatHours(loggedHours);
  const content = (
    <Column paddingVertical="md" gap="xxs">
      <Row columnGap="md" rowGap="xs" flexWrap="wrap">
        <Column flexGrow={1} flexShrink={1} flexBasis={MIN_NAME_WIDTH * fontScale}>
          <Text variant="label" numberOfLines={3}>
            {title ?? employer}
          </Text>
          <Text variant="caption">
            {declaredHours === null
              ? t('check.row.logged', { logged })
              : t('check.row.loggedAndDeclared', { logged, declared: formatHours(declaredHours) })}
          </Text>
        </Column>
        <StatusPill comparison={comparison} />
      </Row>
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
