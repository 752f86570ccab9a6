import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { RadioCard } from '@/components/RadioCard';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { VersionChoice } from '@/hooks/useUnsent';
import type { EntryVersions } from '@/lib/db/unsentRepository';

import { VersionDifferences } from './VersionDifferences';

const OTHER_CHOICES = { local: 'remote', remote: 'local' } as const;

interface VersionChoiceSheetProps {
  /** Null closes the sheet, unless there is a `fallback`. */
  versions: EntryVersions | null;
  /** The loading or error state of `versions`. */
  fallback?: ReactNode;
  message: string;
  titles: Record<VersionChoice, string>;
  onChoose: (choice: VersionChoice) => void;
  onClose: () => void;
}

export function VersionChoiceSheet(props: VersionChoiceSheetProps) {
  const { versions, fallback, message, titles, onChoose, onClose } = props;
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const [selection, setSelection] = useState<VersionChoice | null>(null);
  if (!versions && selection) setSelection(null);
  // A deletion is never the default.
  const choice = selection ?? (versions?.local ? 'local' : 'remote');
  const isDeletion = !versions?.[choice];

  function renderVersion(side: VersionChoice, { entryId, ...sides }: EntryVersions) {
    const entry = sides[side];
    return (
      <RadioCard
        title={titles[side]}
        subtitle={
          entry
            ? t('sync.conflict.changedAt', { time: formatInstant(entry.updatedAt) })
            : t('sync.conflict.deleted')
        }
        isSelected={choice === side}
        onPress={() => setSelection(side)}
      >
        {entry && (
          <VersionDifferences entryId={entryId} entry={entry} other={sides[OTHER_CHOICES[side]]} />
        )}
      </RadioCard>
    );
  }

  return (
    <Sheet
      isOpen={versions !== null || !!fallback}
      onClose={onClose}
      title={t('sync.conflict.title')}
      footer={
        versions && (
          <Button
            variant={isDeletion ? 'danger' : 'primary'}
            label={t(isDeletion ? 'sync.conflict.keepDeleted' : 'sync.conflict.keep')}
            onPress={() => onChoose(choice)}
          />
        )
      }
    >
      {fallback}
      {versions && (
        <>
          <Text color="mutedText">{message}</Text>
          <Column role="radiogroup" aria-label={t('sync.conflict.title')} gap="md">
            {renderVersion('local', versions)}
            {renderVersion('remote', versions)}
          </Column>
        </>
      )}
    </Sheet>
  );
}
