import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { FieldMessage } from '@/components/FieldMessage';
import { Column } from '@/components/Layout';
import { QueryErrorBanner } from '@/components/QueryErrorBanner';
import { TileRow } from '@/components/TileRow';
import { TimeField } from '@/components/TimeField';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useFormat } from '@/hooks/useFormat';
import { shiftDate } from '@/lib/domain/dates';

import { BreakField } from './BreakField';
import { DistanceField } from './DistanceField';
import { NoteField } from './NoteField';
import { OvertimeField } from './OvertimeField';
import { ShiftSummary } from './ShiftSummary';
import { SiteAndDateRow } from './SiteAndDateRow';
import type { EntryEditor } from './useEntryEditor';

export function ShiftCard({ editor }: { editor: EntryEditor }) {
  const { form, values, isReadOnly, isChanged, preview, previewQuery } = editor;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isLargeText = useIsLargeText();
  const isViewOnly = isReadOnly && !isChanged;
  return (
    <Card>
      <SiteAndDateRow editor={editor} />
      <TileRow>
        <TimeField
          label={t('log.start')}
          value={values.start}
          isReadOnly={isReadOnly}
          onChange={(time) => form.setValue('start', time)}
        />
        <TimeField
          label={t('log.end')}
          value={values.end}
          isReadOnly={isReadOnly}
          onChange={(time) => form.setValue('end', time)}
        />
        <BreakField editor={editor} />
      </TileRow>
      {values.end < values.start && (
        <FieldMessage
          hint={t('entry.endsNextDay', { date: formatDate(shiftDate(values.date, 1), 'long') })}
        />
      )}
      <QueryErrorBanner query={previewQuery} message={t('punch.previewFailed')} />
      <ShiftSummary preview={preview} />
      {!isViewOnly && (
        <Column gap={isLargeText ? 'lg' : 'xs'}>
          <OvertimeField editor={editor} />
          <DistanceField editor={editor} />
        </Column>
      )}
      <NoteField
        multiline
        control={form.control}
        name="notes"
        label={t('entry.notes')}
        placeholder={t('entry.notesPlaceholder')}
        isReadOnly={isReadOnly}
      />
    </Card>
  );
}
