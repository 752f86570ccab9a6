import { useTranslation } from 'react-i18next';

import { DividedList } from '@/components/Card';
import { ListRow } from '@/components/ListRow';

const POINTS = [
  { name: 'employer', icon: 'eye-off' },
  { name: 'stored', icon: 'clock' },
  { name: 'control', icon: 'user-check' },
] as const;

export function PrivacyPoints() {
  const { t } = useTranslation();
  return (
    <DividedList>
      {POINTS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          tone="success"
          title={t(`automaticHours.privacy.${name}.title`)}
          subtitle={t(`automaticHours.privacy.${name}.description`)}
        />
      ))}
    </DividedList>
  );
}
