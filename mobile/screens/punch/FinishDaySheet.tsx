import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { QueryErrorBanner } from '@/components/QueryErrorBanner';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/components/Toast';
import { useEntryPreview } from '@/hooks/useEntryPreview';
import { useFormat } from '@/hooks/useFormat';
import { usePunchActions } from '@/hooks/usePunchActions';
import { useViolationMessage } from '@/hooks/useViolationMessage';
import type { EntryRecord } from '@/lib/domain/records';
import { getEntryHours } from '@/lib/domain/totals';

import { ShiftFields } from './ShiftFields';
import { useShiftDraft } from './useShiftDraft';

interface FinishDaySheetProps {
  /** The entry that Punch out has already saved. Null closes the sheet. */
  entry: EntryRecord | null;
  usualBreakMinutes: number | null;
  onClose: () => void;
}

function toShift({ siteId, date, start, end, breakMin }: EntryRecord) {
  return { siteId, date, start, end, breakMin };
}

export function FinishDaySheet({ entry, usualBreakMinutes, onClose }: FinishDaySheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { formatHours } = useFormat();
  const { describeError } = useViolationMessage();
  const { adjustEntry } = usePunchActions();
  const { shift, setShift, isDirty, requestClose } = useShiftDraft(
    entry && toShift(entry),
    onClose,
  );
  const input = entry && shift && { ...shift, id: entry.id };
  const previewQuery = useEntryPreview(input);
  const preview = previewQuery.data;
  const shownEntry = preview ? preview.entry : entry;

  function save(onSaved: (saved: EntryRecord) => void) {
    if (!input) return;
    (isDirty ? adjustEntry(input) : Promise.resolve(entry)).then(
      (saved) => {
        onClose();
        onSaved(saved);
      },
      (error: unknown) => toast.showError(describeError(error)),
    );
  }

  function announceHours(saved: EntryRecord) {
    toast.showSuccess(t('punch.saved', { hours: formatHours(getEntryHours(saved)) }));
  }

  return (
    <Sheet
      isOpen={entry !== null}
      onClose={requestClose}
      title={t('punch.finishDay')}
      subtitle={t('punch.alreadySaved')}
      footer={
        <>
          <Button
            label={
              shownEntry
                ? t('punch.saveHours', { hours: formatHours(getEntryHours(shownEntry)) })
                : t('common.save')
            }
            isDisabled={!shownEntry}
            onPress={() => save(announceHours)}
          />
          <Button
            variant="text"
            label={t('punch.addDetails')}
            isDisabled={!shownEntry}
            onPress={() => save(({ id }) => navigation.navigate('EntryEditor', { entryId: id }))}
          />
        </>
      }
    >
      <QueryErrorBanner query={previewQuery} message={t('punch.previewFailed')} />
      {entry && shift && (
        <ShiftFields
          shift={shift}
          onChange={setShift}
          preview={preview ?? { entry, violation: null }}
          usualBreakMinutes={usualBreakMinutes}
        />
      )}
    </Sheet>
  );
}
