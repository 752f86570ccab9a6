import { useState } from 'react';

import type { PunchState } from '@/hooks/usePunchState';
import { useClockValue } from '@/hooks/useToday';
import type { PunchCorrection } from '@/lib/db/punchRepository';
import { exceedsShiftLimit } from '@/lib/domain/punch';

/**
 * The punches that need the user's times, including those left open past the shift limit.
 * Each is prompted once per launch, and stays listed until it is corrected.
 */
export function useCorrections({ runningPunches, corrections }: PunchState) {
  const [postponedIds, setPostponedIds] = useState<string[]>([]);
  const openPunches = runningPunches.map(({ punch }) => punch);
  // Open punches are oldest first, so the forgotten ones lead the list.
  const forgottenCount = useClockValue(
    (now) => openPunches.filter((punch) => exceedsShiftLimit(punch, now)).length,
  );
  const allCorrections: PunchCorrection[] = [
    ...openPunches
      .slice(0, forgottenCount)
      .map((punch) => ({ punch, reason: 'too_long' as const })),
    ...corrections,
  ];
  const prompted = allCorrections.find(({ punch }) => !postponedIds.includes(punch.id));

  return {
    allCorrections,
    activePunches: runningPunches.slice(forgottenCount),
    promptedCorrection: prompted ?? null,
    postponeAll: () => setPostponedIds(allCorrections.map(({ punch }) => punch.id)),
    promptFor: (punchId: string) => setPostponedIds(postponedIds.filter((id) => id !== punchId)),
  };
}
