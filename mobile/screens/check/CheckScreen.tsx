import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useCurrentPeriod, useInitialPeriod, usePeriodCheck } from '@/hooks/useHoursCheck';
import { useRefresh } from '@/hooks/useSyncStatus';
import type { TabScreenProps } from '@/navigation/routes';

import { PeriodResult } from './PeriodResult';
import { PeriodSheet } from './PeriodSheet';
import { usePeriodStepper } from './usePeriodStepper';

function PeriodContent({ period }: { period: string }) {
  const query = usePeriodCheck(period);
  return <QueryState query={query}>{(check) => <PeriodResult check={check} />}</QueryState>;
}

export function CheckScreen({ navigation, route }: TabScreenProps<'Check'>) {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const currentPeriod = useCurrentPeriod();
  const initialQuery = useInitialPeriod();
  const period = route.params?.period ?? initialQuery.data;
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  const showPeriod = (next: string) => navigation.setParams({ period: next });
  const stepper = usePeriodStepper(period ?? currentPeriod, showPeriod, () =>
    setIsChoosingPeriod(true),
  );

  return (
    <Screen
      hasOverlap
      leading="menu"
      title={t('check.title')}
      subtitle={t('check.subtitle')}
      actions={[
        {
          icon: 'upload',
          label: t('declaredImport.title'),
          onPress: () => navigation.navigate('Import'),
        },
      ]}
      stepper={period ? stepper : undefined}
      onRefresh={refresh}
    >
      {period ? <PeriodContent period={period} /> : <QueryState query={initialQuery} />}
      <PeriodSheet
        isOpen={isChoosingPeriod}
        period={period ?? currentPeriod}
        onSelect={showPeriod}
        onClose={() => setIsChoosingPeriod(false)}
      />
    </Screen>
  );
}
