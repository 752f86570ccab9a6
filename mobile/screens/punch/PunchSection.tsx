import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { playHaptic } from '@/components/haptics';
import { Column } from '@/components/Layout';
import { useToast } from '@/components/Toast';
import { usePermission } from '@/hooks/usePermission';
import { usePosition } from '@/hooks/usePosition';
import { usePunchActions } from '@/hooks/usePunchActions';
import type { PunchState } from '@/hooks/usePunchState';
import { useServices } from '@/hooks/useRuntime';
import { useSites } from '@/hooks/useSites';
import { listNearbySiteIds } from '@/lib/domain/punchProgress';
import type { EntryRecord } from '@/lib/domain/records';

import { CorrectionSheet } from './CorrectionSheet';
import { FinishDaySheet } from './FinishDaySheet';
import { IdlePunchCard } from './IdlePunchCard';
import { PinOffer } from './PinOffer';
import { PunchCorrectionCard } from './PunchCorrectionCard';
import { type PunchInRequest, PunchInSheet } from './PunchInSheet';
import { RunningPunchCard } from './RunningPunchCard';
import { useCorrections } from './useCorrections';

const DOUBLE_TAP_MS = 600;

export function PunchSection({ state }: { state: PunchState }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { clock } = useServices();
  const actions = usePunchActions();
  const locationPermission = usePermission('location');
  const { data: position } = usePosition();
  const { data: sites = [] } = useSites();
  const { allCorrections, activePunches, ...prompt } = useCorrections(state);
  const [punchInRequest, setPunchInRequest] = useState<PunchInRequest | null>(null);
  const [finishedEntry, setFinishedEntry] = useState<EntryRecord | null>(null);
  const [isIgnoringTaps, setIsIgnoringTaps] = useState(false);

  /** The opposite button appears under the finger, where a double tap would press it. */
  function acknowledgePunch() {
    playHaptic('impact');
    setIsIgnoringTaps(true);
    setTimeout(() => setIsIgnoringTaps(false), DOUBLE_TAP_MS);
  }

  function askForSite() {
    const nearbySiteIds = position ? listNearbySiteIds(sites, position) : [];
    setPunchInRequest({ at: clock.getTime(), nearbySiteIds });
  }

  function punchIn(siteId: string, at: Date) {
    acknowledgePunch();
    actions.punchIn(siteId, at).catch(toast.showError);
  }

  function punchOut(punchId: string) {
    acknowledgePunch();
    actions.punchOut(punchId).then((result) => {
      if (result.outcome === 'saved') setFinishedEntry(result.entry);
    }, toast.showError);
  }

  return (
    <>
      <Column gap="md" pointerEvents={isIgnoringTaps ? 'none' : 'auto'}>
        {activePunches.length > 1 && <Banner tone="danger" message={t('punch.severalOpen')} />}
        {allCorrections.map(({ punch }) => (
          <PunchCorrectionCard
            key={punch.id}
            punch={punch}
            onPress={() => prompt.promptFor(punch.id)}
          />
        ))}
        {activePunches.map((runningPunch) => (
          <RunningPunchCard
            key={runningPunch.punch.id}
            runningPunch={runningPunch}
            onPunchOut={() => punchOut(runningPunch.punch.id)}
          />
        ))}
        {state.runningPunches.length === 0 && (
          <IdlePunchCard lastDayEntries={state.lastDayEntries} onPunchIn={askForSite} />
        )}
        {activePunches[0] && <PinOffer runningPunch={activePunches[0]} />}
        {activePunches.length > 0 && locationPermission.isDenied && (
          <Banner
            icon="map-pin"
            message={t('punch.locationDenied')}
            action={{
              label: t('location.allow'),
              onPress: locationPermission.requestOrOpenSettings,
            }}
          />
        )}
      </Column>
      <PunchInSheet
        request={punchInRequest}
        onSelect={punchIn}
        onClose={() => setPunchInRequest(null)}
      />
      <FinishDaySheet
        entry={finishedEntry}
        usualBreakMinutes={state.usualBreakMinutes}
        onClose={() => setFinishedEntry(null)}
      />
      <CorrectionSheet
        correction={prompt.promptedCorrection}
        thresholdHours={state.thresholdHours}
        usualBreakMinutes={state.usualBreakMinutes}
        onClose={prompt.postponeAll}
      />
    </>
  );
}
