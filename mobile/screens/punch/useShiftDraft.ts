import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import { useConfirmDiscard } from '@/components/useDiscardGuard';
import type { PunchCorrectionInput } from '@/lib/operations/punchOut';

/** A sheet's unsaved changes to `initialShift`, which is null while the sheet is closed. */
export function useShiftDraft(initialShift: PunchCorrectionInput | null, onClose: () => void) {
  const confirmDiscard = useConfirmDiscard();
  const [draft, setDraft] = useState<PunchCorrectionInput | null>(null);
  const [draftedShift, setDraftedShift] = useState(initialShift);
  if (!isEqual(initialShift, draftedShift)) {
    setDraftedShift(initialShift);
    setDraft(null);
  }
  const isDirty = draft !== null && !isEqual(draft, initialShift);

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return {
    shift: initialShift && (draft ?? initialShift),
    setShift: setDraft,
    isDirty,
    requestClose,
  };
}
