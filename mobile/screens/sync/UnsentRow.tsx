import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { capitalizeText } from '@/i18n/formatDates';
import type { UnsentItem } from '@/lib/db/unsentRepository';

import { useUnsentReason } from './useUnsentReason';

const ICONS: Record<UnsentItem['type'], IconName> = {
  entry: 'calendar',
  photo: 'image',
  site: 'map-pin',
  punch: 'clock',
  declaredHours: 'shield',
  employerAlias: 'briefcase',
  profile: 'user',
};

export function UnsentRow({ item, onPress }: { item: UnsentItem; onPress?: () => void }) {
  const { t } = useTranslation();
  const { formatDate, formatInstant, formatPeriod } = useFormat();
  const describeReason = useUnsentReason();

  function listDetails(): string[] {
    if (!item.content) return [];
    switch (item.type) {
      case 'entry':
      case 'photo':
        return [formatDate(item.content.date), item.content.siteName];
      case 'site':
        return [item.content.name];
      case 'punch':
        return [formatInstant(item.content.inAt)];
      case 'declaredHours':
        return [capitalizeText(formatPeriod(item.content.period)), item.content.employer];
      case 'employerAlias':
        return [item.content.alias];
      case 'profile':
        return [];
    }
  }

  const typeName = t(`sync.type.${item.type}`);
  const heading = item.isDeleted ? t('sync.unsent.deletion', { item: typeName }) : typeName;
  return (
    <ListRow
      icon={ICONS[item.type]}
      tone={item.status === 'pending' ? 'warning' : 'danger'}
      title={[heading, ...listDetails()].join(' · ')}
      subtitle={describeReason(item)}
      onPress={onPress}
    />
  );
}
