import { useNavigation } from '@react-navigation/native';

import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { CardSegment } from '@/components/ListScreen';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useFormat } from '@/hooks/useFormat';
import type { ArchivedEntry } from '@/lib/db/archiveRepository';
import { getEntryHours } from '@/lib/domain/totals';

interface ArchivedEntryRowProps {
  entry: ArchivedEntry;
  isFirst: boolean;
  isLast: boolean;
}

export function ArchivedEntryRow({ entry, isFirst, isLast }: ArchivedEntryRowProps) {
  const navigation = useNavigation();
  const { formatDate, formatHours, formatMonth, formatTimeRange } = useFormat();
  const isLargeText = useIsLargeText();
  const times = formatTimeRange(entry.start, entry.end);
  const subtitle = isLargeText
    ? [formatDate(entry.date), entry.employer, times].join('\n')
    : `${entry.employer} · ${times}`;
  return (
    <Column paddingBottom={isLast ? 'md' : 0}>
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <ListRow
          leading={
            !isLargeText && (
              <Column minWidth={40} alignItems="center">
                <Text variant="caption">{formatMonth(entry.date.slice(0, 7), 'short')}</Text>
                <Text variant="value">{Number(entry.date.slice(8))}</Text>
              </Column>
            )
          }
          title={entry.siteName}
          subtitle={subtitle}
          trailing={
            <Text variant="label" weight="bold">
              {formatHours(getEntryHours(entry))}
            </Text>
          }
          onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
        />
      </CardSegment>
    </Column>
  );
}
