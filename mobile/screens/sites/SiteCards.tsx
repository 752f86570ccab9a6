import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/Chips';
import { FormTextField } from '@/components/FormTextField';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { useFormat } from '@/hooks/useFormat';
import { useDrivingKm } from '@/hooks/useGeo';
import { usePreferences } from '@/hooks/usePreferences';
import { getValidationMessage } from '@/i18n/errorMessages';
import type { Profile } from '@/lib/api/generated';
import { getHomePosition, getSitePosition } from '@/lib/domain/distance';
import { SECTORS } from '@/lib/domain/siteForm';
import { LocationField } from '@/screens/location/LocationField';

import { EmployerSuggestions } from './EmployerSuggestions';
import type { SiteControl } from './useSiteForm';

interface SiteCardProps {
  control: SiteControl;
  profile: Profile | null;
}

export function SiteIdentityCard({ control }: Pick<SiteCardProps, 'control'>) {
  const { t } = useTranslation();
  const employer = useController({ control, name: 'employer' }).field;
  const { field: sector, fieldState } = useController({ control, name: 'sector' });
  return (
    <Card>
      <FormTextField control={control} name="name" keypad="name" label={t('sites.name')} />
      <FormTextField control={control} name="employer" keypad="name" label={t('sites.employer')} />
      <EmployerSuggestions typedName={employer.value} onSelect={employer.onChange} />
      <ChoiceChips
        label={t('sites.sector')}
        minChipWidth={130}
        options={SECTORS.map((value) => ({ value, label: t(`common.sector.${value}`) }))}
        value={sector.value}
        onChange={sector.onChange}
        error={fieldState.error && getValidationMessage(t, fieldState.error.message)}
      />
    </Card>
  );
}

export function SiteLocationCard({ control, profile }: SiteCardProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'location' });
  return (
    <Card>
      <LocationField
        label={t('sites.address')}
        value={field.value}
        onChange={field.onChange}
        defaultCenter={profile && getHomePosition(profile)}
      />
    </Card>
  );
}

export function SiteTravelCard({ control, profile }: SiteCardProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { distanceUnit } = usePreferences();
  const isDriven = useController({ control, name: 'isDriven' }).field;
  const { pin } = useWatch({ control, name: 'location' });
  const estimatedKm = useDrivingKm(
    profile && getHomePosition(profile),
    pin && getSitePosition(pin),
  );
  const isTownLevel = pin?.precision === 'town' || profile?.homePrecision === 'town';
  const estimateHint = t(isTownLevel ? 'sites.roughEstimateHint' : 'sites.estimateHint');

  return (
    <Card>
      {isDriven.value && (
        <>
          <ListRow
            isCompact
            icon="navigation"
            tone={estimatedKm !== null && isTownLevel ? 'warning' : 'primary'}
            title={
              estimatedKm === null
                ? t('sites.distanceUnknown')
                : t('sites.estimate', { distance: formatDistance(estimatedKm) })
            }
            subtitle={estimatedKm === null ? t('sites.distanceUnknownHint') : estimateHint}
          />
          <FormTextField
            control={control}
            name="odometerDistance"
            keypad="decimal"
            label={t('sites.odometer')}
            suffix={distanceUnit}
            hint={t('sites.odometerHint')}
          />
        </>
      )}
      <SwitchRow
        isCompact
        label={t('sites.notDriven')}
        value={!isDriven.value}
        onChange={(isNotDriven) => isDriven.onChange(!isNotDriven)}
      />
    </Card>
  );
}
