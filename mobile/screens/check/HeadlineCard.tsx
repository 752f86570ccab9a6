import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { HeadlineFigure } from '@/components/HeadlineFigure';
import { IconTile } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { TileRow } from '@/components/TileRow';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/tokens';
import { useFormat } from '@/hooks/useFormat';
import { useProfile } from '@/hooks/useProfile';
import {
  hasDifference,
  type PeriodComparison,
  summarizeComparisons,
} from '@/lib/domain/hoursCheck';

interface HeadlineCardProps {
  comparisons: PeriodComparison[];
  /** Actions, below the figures. */
  children?: ReactNode;
}

function Caption({ children }: { children: string }) {
  return (
    <Text variant="caption" align="center">
      {children}
    </Text>
  );
}

function Estimate({ missingHours }: { missingHours: number }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const rateCents = useProfile()?.hourlyRateCents;
  if (rateCents) {
    const amount = formatMoney(Math.round(missingHours * rateCents), { isRounded: true });
    return <Caption>{t('check.headline.estimate', { amount })}</Caption>;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('Profile')}
      style={{ marginVertical: -space.sm, paddingVertical: space.sm }}
    >
      <Text variant="caption" weight="semibold" color="primary" align="center">
        {t('check.headline.addRate')}
      </Text>
    </Touchable>
  );
}

function DifferenceHeadline({ comparisons }: HeadlineCardProps) {
  const { t } = useTranslation();
  const { formatHours, formatSignedHours } = useFormat();
  const { missingHours, excessHours } = summarizeComparisons(comparisons);
  const differingRows = comparisons.filter(hasDifference);
  const isAllSettled = differingRows.every((row) => row.isSettled);
  const isMissing = missingHours > 0;
  return (
    <>
      <HeadlineFigure
        color={isAllSettled ? 'mutedText' : 'danger'}
        value={formatSignedHours(isMissing ? -missingHours : excessHours)}
        label={
          isMissing
            ? t('check.headline.missing', { count: comparisons.length })
            : t('check.headline.excess')
        }
      />
      {isMissing && !isAllSettled && <Estimate missingHours={missingHours} />}
      {isMissing && excessHours > 0 && (
        <Caption>{t('check.headline.alsoExcess', { hours: formatHours(excessHours) })}</Caption>
      )}
      {differingRows.some((row) => row.isSettled) && (
        <Row justifyContent="center" paddingTop="xs">
          <Pill
            icon="check"
            label={t(isAllSettled ? 'check.headline.settled' : 'check.headline.partlySettled')}
          />
        </Row>
      )}
    </>
  );
}

function MatchHeadline({ isComplete }: { isComplete: boolean }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" alignItems="center">
      <IconTile name="check" tone="success" size={56} />
      <Text variant="title" color="success" align="center">
        {t(isComplete ? 'check.headline.matches' : 'check.headline.matchesSoFar')}
      </Text>
    </Column>
  );
}

export function HeadlineCard({ comparisons, children }: HeadlineCardProps) {
  const { t } = useTranslation();
  const { formatHours } = useFormat();
  const { hasFigure, loggedHours, declaredHours, uncomparedHours, missingHours, excessHours } =
    summarizeComparisons(comparisons);

  if (!hasFigure) {
    return (
      <Card>
        <Column>
          <HeadlineFigure value={formatHours(loggedHours)} label={t('check.headline.noFigure')} />
          <Caption>{t('check.headline.noFigureHint')}</Caption>
        </Column>
        {children}
      </Card>
    );
  }
  const hasAnyDifference = comparisons.some(hasDifference);
  return (
    <Card>
      <Column>
        {hasAnyDifference ? (
          <DifferenceHeadline comparisons={comparisons} />
        ) : (
          <MatchHeadline isComplete={uncomparedHours === 0} />
        )}
      </Column>
      <ProgressBar
        label={t('check.headline.bar')}
        total={loggedHours + excessHours}
        segments={[
          {
            value: loggedHours - uncomparedHours - missingHours,
            color: hasAnyDifference ? 'regularHours' : 'success',
          },
          { value: missingHours + excessHours, color: 'danger' },
        ]}
      />
      <TileRow>
        <Figure isCentered value={formatHours(loggedHours)} label={t('check.logged')} />
        <Figure isCentered value={formatHours(declaredHours)} label={t('check.declared')} />
      </TileRow>
      {uncomparedHours > 0 && (
        <Caption>{t('check.headline.uncompared', { hours: formatHours(uncomparedHours) })}</Caption>
      )}
      {children}
    </Card>
  );
}
