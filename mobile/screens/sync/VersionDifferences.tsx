import { useTranslation } from 'react-i18next';

import { Figure } from '@/components/Figure';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TileRow } from '@/components/TileRow';
import { useFormat } from '@/hooks/useFormat';
import type { Entry, Expense } from '@/lib/api/generated';
import {
  type EntryField,
  listDifferingFields,
  listDistinctItems,
} from '@/lib/domain/entryDifferences';
import { getEntryHours } from '@/lib/domain/totals';
import { PhotoThumbnail } from '@/screens/entry/PhotoThumbnail';

/** Fields whose value is short enough to be a figure. */
const FIGURE_FIELDS: EntryField[] = ['date', 'start', 'end', 'breakMin', 'hours', 'km', 'photos'];

interface VersionDifferencesProps {
  entryId: string;
  entry: Entry;
  /** Null if the other version is a deletion. */
  other: Entry | null;
}

function useFieldTexts({ entry, other }: VersionDifferencesProps): Record<EntryField, string> {
  const { t } = useTranslation();
  const format = useFormat();
  const describeExpense = ({ category, amountCents, note, photoId }: Expense) =>
    [
      t(`common.expenseCategory.${category}`),
      format.formatMoney(amountCents),
      note,
      photoId && t('entry.expenses.hasReceipt'),
    ]
      .filter(Boolean)
      .join(' · ');
  return {
    date: format.formatDate(entry.date, 'short'),
    start: format.formatTime(entry.start),
    end: format.formatTime(entry.end),
    breakMin: format.formatMinutes(entry.breakMin),
    hours: format.formatHours(getEntryHours(entry)),
    overtime: entry.isManualOvertime
      ? format.formatHours(entry.overtimeHours)
      : t('sync.conflict.automatic'),
    km: format.formatDistance(entry.km),
    oneWayKm: entry.oneWayKm === undefined ? '' : format.formatDistance(entry.oneWayKm),
    threshold: format.formatHours(entry.overtimeThresholdHours),
    site: entry.siteName,
    address: entry.siteAddress,
    employer: entry.employer,
    sector: t(`common.sector.${entry.sector}`),
    source: t(`entry.source.${entry.entrySource}`),
    punches: format.formatNumber(entry.punchIds.length),
    notes: entry.notes,
    expenses:
      listDistinctItems(entry.expenses, other?.expenses).map(describeExpense).join('\n') ||
      (entry.expenses.length > 0 ? t('sync.conflict.sharedOnly') : ''),
    photos: format.formatNumber(entry.photoIds.length),
  };
}

/** The photos and receipts that the other version lacks. */
function listDistinctPhotoIds({ entry, other }: VersionDifferencesProps): string[] {
  const receiptIds = listDistinctItems(entry.expenses, other?.expenses).flatMap(
    ({ photoId }) => photoId ?? [],
  );
  return [...listDistinctItems(entry.photoIds, other?.photoIds), ...receiptIds];
}

/** The values of one version that differ in the other. */
export function VersionDifferences(props: VersionDifferencesProps) {
  const { t } = useTranslation();
  const texts = useFieldTexts(props);
  const fields = listDifferingFields(props.entry, props.other);
  const figureFields = fields.filter((field) => FIGURE_FIELDS.includes(field));
  const photoIds = listDistinctPhotoIds(props);
  const textFields = fields.filter((field) => !FIGURE_FIELDS.includes(field));
  return (
    <>
      {figureFields.length > 0 && (
        <TileRow>
          {figureFields.map((field) => (
            <Figure key={field} label={t(`sync.field.${field}`)} value={texts[field]} />
          ))}
        </TileRow>
      )}
      {textFields.map((field) => (
        <Column key={field}>
          <Text variant="label">{texts[field] || '—'}</Text>
          <Text variant="caption">{t(`sync.field.${field}`)}</Text>
        </Column>
      ))}
      {photoIds.length > 0 && (
        <Row gap="sm" flexWrap="wrap">
          {photoIds.map((photoId) => (
            <PhotoThumbnail key={photoId} entryId={props.entryId} photoId={photoId} />
          ))}
        </Row>
      )}
    </>
  );
}
