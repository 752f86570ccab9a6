import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/OptionSheet';
import { SelectField } from '@/components/SelectField';
import { ValueField } from '@/components/ValueField';
import { getRegionName, REGIONS, TRADES } from '@/constants/catalog';
import { getValidationMessage } from '@/i18n/errorMessages';
import { useLocale } from '@/i18n/useLocale';
import { LocationField } from '@/screens/location/LocationField';

import type { ProfileControl } from './useProfileForm';

export function TradeCard({ control }: { control: ProfileControl }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { field, fieldState } = useController({ control, name: 'trade' });
  const options = TRADES.map((trade) => ({ value: trade.id, label: trade[locale] })).sort(
    (a, b) =>
      Number(a.value === 'other') - Number(b.value === 'other') ||
      a.label.localeCompare(b.label, locale),
  );
  return (
    <Card>
      <ListRow
        isCompact
        icon="tool"
        title={t('profile.tradeTitle')}
        subtitle={t('profile.tradeHint')}
      />
      <SelectField
        isSearchable
        label={t('profile.trade')}
        placeholder={t('profile.chooseTrade')}
        options={options}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error && getValidationMessage(t, fieldState.error.message)}
      />
      <FormTextField control={control} name="certificateNo" label={t('profile.certificateNo')} />
    </Card>
  );
}

export function HomeCard({ control }: { control: ProfileControl }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'home' });
  return (
    <Card>
      <ListRow
        isCompact
        icon="home"
        title={t('profile.homeTitle')}
        subtitle={t('profile.homeHint')}
      />
      <LocationField
        label={t('profile.homeAddress')}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error && getValidationMessage(t, fieldState.error.message)}
      />
    </Card>
  );
}

export function RegionsCard({ control }: { control: ProfileControl }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'regions' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function toggleRegion(regionId: string) {
    const otherIds = field.value.filter((id) => id !== regionId);
    field.onChange(field.value.includes(regionId) ? otherIds : [...otherIds, regionId]);
  }

  return (
    <Card>
      <ListRow
        isCompact
        icon="map"
        title={t('profile.regions')}
        subtitle={t('profile.regionsHint')}
      />
      <ValueField
        label={t('profile.regionsField')}
        placeholder={t('profile.chooseRegions')}
        icon="chevron-down"
        value={field.value.map(getRegionName).join(', ')}
        onPress={() => setIsSheetOpen(true)}
        error={fieldState.error && getValidationMessage(t, fieldState.error.message)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('profile.regions')}
        options={REGIONS.map(({ id, name }) => ({ value: id, label: name }))}
        selected={field.value}
        onSelect={toggleRegion}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      />
    </Card>
  );
}
