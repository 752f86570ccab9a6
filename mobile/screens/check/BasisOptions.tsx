import { useTranslation } from 'react-i18next';

import { Column } from '@/components/Layout';
import { RadioCard } from '@/components/RadioCard';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { useFormat } from '@/hooks/useFormat';
import { useUpdateProfile } from '@/hooks/useProfile';
import type { PeriodBasis } from '@/lib/api/generated';

import { usePeriodDates } from './usePeriodDates';

const BASES: PeriodBasis[] = ['regulator', 'calendar'];

interface BasisOptionsProps {
  period: string;
  loggedHoursByBasis: Record<PeriodBasis, number>;
  selected: PeriodBasis | null;
  onSaved: () => void;
}

/** Both date ranges of a period with their totals. A tap saves the choice in the profile. */
export function BasisOptions({ period, loggedHoursByBasis, selected, onSaved }: BasisOptionsProps) {
  const { t } = useTranslation();
  const { formatHours } = useFormat();
  const formatPeriodDates = usePeriodDates();
  const toast = useToast();
  const updateProfile = useUpdateProfile();

  function saveBasis(periodBasis: PeriodBasis) {
    const onSuccess = () => {
      onSaved();
      toast.showSuccess(t('check.basis.saved'));
    };
    updateProfile.mutate({ periodBasis }, { onSuccess, onError: toast.showError });
  }

  return (
    <Column gap="sm">
      <Column role="radiogroup" aria-label={t('check.basis.heading')} gap="sm">
        {BASES.map((basis) => (
          <RadioCard
            key={basis}
            title={t('check.basis.option', {
              dates: formatPeriodDates(period, basis),
              hours: formatHours(loggedHoursByBasis[basis]),
            })}
            subtitle={t(`check.basis.${basis}`)}
            isSelected={basis === selected}
            onPress={() => saveBasis(basis)}
          />
        ))}
      </Column>
      <Text variant="caption">{t('check.basis.scope')}</Text>
    </Column>
  );
}
