import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useConfirm } from '@/components/ConfirmDialog';
import { QueryErrorBanner } from '@/components/QueryErrorBanner';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { useEntryPreview } from '@/hooks/useEntryPreview';
import { useFormat } from '@/hooks/useFormat';
import { usePunchActions } from '@/hooks/usePunchActions';
import type { PunchState } from '@/hooks/usePunchState';
import { useServices } from '@/hooks/useRuntime';
import { useViolationMessage } from '@/hooks/useViolationMessage';
import type { PunchCorrection } from '@/lib/db/punchRepository';
import { suggestCorrection } from '@/lib/domain/punchProgress';
import { getPunchEntryId } from '@/lib/domain/recordIds';
import { getEntryHours } from '@/lib/domain/totals';

import { ShiftFields } from './ShiftFields';
import { useShiftDraft } from './useShiftDraft';

interface CorrectionSheetProps extends Pick<PunchState, 'thresholdHours' | 'usualBreakMinutes'> {
  /** Null closes the sheet. */
  correction: PunchCorrection | null;
  onClose: () => void;
}

export function CorrectionSheet({
  correction,
  thresholdHours,
  usualBreakMinutes,
  onClose,
}: CorrectionSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const { clock } = useServices();
  const { formatHours, formatInstant } = useFormat();
  const { describeError } = useViolationMessage();
  const { correctPunch, discardPunch } = usePunchActions();
  const punch = correction?.punch;
  const { shift, setShift, requestClose } = useShiftDraft(
    punch
      ? { ...suggestCorrection(punch, thresholdHours, clock.getTime()), siteId: punch.siteId }
      : null,
    onClose,
  );
  const previewQuery = useEntryPreview(
    punch && shift ? { ...shift, id: getPunchEntryId(punch.id), punchIds: [punch.id] } : null,
  );
  const preview = previewQuery.data ?? undefined;
  const hours = preview?.entry ? getEntryHours(preview.entry) : 0;
  const showError = (error: unknown) => toast.showError(describeError(error));

  function save() {
    if (!punch || !shift) return;
    correctPunch(punch.id, shift).then(
      () => toast.showSuccess(t('punch.saved', { hours: formatHours(hours) })),
      showError,
    );
  }

  async function discard() {
    const isConfirmed = await confirm({
      title: t('punch.correction.discardTitle'),
      message: t('punch.correction.discardMessage'),
      confirmLabel: t('punch.correction.discardConfirm'),
      icon: 'trash-2',
      isDestructive: true,
    });
    if (punch && isConfirmed) discardPunch(punch.id).catch(showError);
  }

  return (
    <Sheet
      isOpen={correction !== null}
      onClose={requestClose}
      title={t('punch.correction.title')}
      subtitle={punch && t('punch.correction.punchedIn', { instant: formatInstant(punch.inAt) })}
      footer={
        <>
          <Button
            label={
              hours > 0 ? t('punch.saveHours', { hours: formatHours(hours) }) : t('common.save')
            }
            isDisabled={hours === 0}
            onPress={save}
          />
          <Button variant="dangerText" label={t('punch.correction.discard')} onPress={discard} />
        </>
      }
    >
      <QueryErrorBanner query={previewQuery} message={t('punch.previewFailed')} />
      {correction && shift && (
        <>
          <Text color="mutedText">{t(`punch.correction.reason.${correction.reason}`)}</Text>
          <ShiftFields
            shift={shift}
            onChange={setShift}
            preview={preview}
            usualBreakMinutes={usualBreakMinutes}
          />
        </>
      )}
    </Sheet>
  );
}
