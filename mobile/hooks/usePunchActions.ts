import type { EntryInput } from '@/lib/operations/buildEntry';
import type { Edit } from '@/lib/operations/edit';
import { saveEntry } from '@/lib/operations/entries';
import { addPunchPosition, endBreak, punchIn, startBreak } from '@/lib/operations/punchIn';
import {
  correctPunch,
  discardPunch,
  type PunchCorrectionInput,
  punchOut,
} from '@/lib/operations/punchOut';

import { useAccount } from './useAccount';
import { usePermission } from './usePermission';

export function usePunchActions() {
  const account = useAccount();
  const { clock, location, crashReporter } = account.services;
  const locationPermission = usePermission('location');

  async function recordPosition(punchId: string): Promise<void> {
    if (locationPermission.status === 'undetermined') await locationPermission.request();
    const position = await location.getPosition();
    if (position) await account.edit((edit) => addPunchPosition(edit, punchId, position));
  }

  /** The time is read at the tap, not when the transaction gets its turn. */
  function editAtTap<Result>(operation: (edit: Edit, id: string, at: Date) => Promise<Result>) {
    return (punchId: string) => {
      const at = clock.getTime();
      return account.edit((edit) => operation(edit, punchId, at));
    };
  }

  return {
    /** Resolves when the punch is committed. Its position is added when it arrives. */
    async punchIn(siteId: string, at: Date): Promise<void> {
      const punchId = await account.edit((edit) => punchIn(edit, { siteId, at, source: 'punch' }));
      if (punchId) recordPosition(punchId).catch(crashReporter.recordError);
    },
    punchOut: editAtTap(punchOut),
    startBreak: editAtTap(startBreak),
    endBreak: editAtTap(endBreak),
    adjustEntry: (input: EntryInput) => account.edit((edit) => saveEntry(edit, input)),
    correctPunch: (punchId: string, correction: PunchCorrectionInput) =>
      account.edit((edit) => correctPunch(edit, punchId, correction)),
    discardPunch: (punchId: string) => account.edit((edit) => discardPunch(edit, punchId)),
  };
}
