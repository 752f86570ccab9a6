import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Divider, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/useFormat';
import type { ArchiveYear } from '@/lib/domain/archive';
import { getEntryHours } from '@/lib/domain/totals';
import { TotalsFigures } from '@/screens/entry/TotalsFigures';

interface ArchiveYearCardProps {
  archiveYear: ArchiveYear;
  isOpen: boolean;
  onPress: () => void;
}

export function ArchiveYearCard({ archiveYear, isOpen, onPress }: ArchiveYearCardProps) {
  const { t } = useTranslation();
  const { formatHours } = useFormat();
  const { year, entryCount, km } = archiveYear;
  return (
    <Column paddingBottom="md">
      <Card paddingTop="md">
        <Touchable aria-expanded={isOpen} onPress={onPress}>
          <ListRow
            isCompact
            icon="archive"
            tone={isOpen ? 'primary' : 'neutral'}
            title={String(year)}
            subtitle={t('archive.entryCount', { count: entryCount })}
            trailing={
              <Row gap="xs">
                <Text variant="heading">{formatHours(getEntryHours(archiveYear))}</Text>
                <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="mutedText" />
              </Row>
            }
          />
        </Touchable>
        <Divider />
        <TotalsFigures {...archiveYear} km={Math.round(km)} />
      </Card>
    </Column>
  );
}
