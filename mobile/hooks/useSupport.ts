import { useMutation, useQuery } from '@tanstack/react-query';
import { useId, useRef } from 'react';
import { Platform } from 'react-native';

import { cachedTickets, ticketDraft } from '@/lib/db/ticketRepository';
import { EMPTY_TICKET_DRAFT, type TicketDraft } from '@/lib/domain/ticketDraft';
import { buildDiagnosticLog } from '@/lib/support/diagnosticLog';
import { refreshTickets, sendTicket } from '@/lib/support/tickets';

import { useAccount } from './useAccount';
import { useCachedQuery } from './useCachedQuery';
import { useLocalQuery } from './useLocalQuery';
import { useRuntime } from './useRuntime';

const AUTOSAVE_DELAY_MS = 400;

export function useTickets() {
  return useCachedQuery('tickets', cachedTickets.get, refreshTickets);
}

export function useTicketDraft(): TicketDraft {
  return useLocalQuery(['ticketDraft'], ticketDraft.get).data ?? EMPTY_TICKET_DRAFT;
}

/** Read once per mount, so that the log that the user reads is the log that is sent. */
export function useTicketFormData() {
  const runtime = useRuntime();
  const account = useAccount();
  return useQuery({
    queryKey: ['ticketFormData', useId()],
    queryFn: async () => ({
      draft: await account.database.read(ticketDraft.get),
      log: await buildDiagnosticLog(runtime, account, `${Platform.OS} ${Platform.Version}`),
    }),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useTicketActions(log: string, onSaveError: (error: unknown) => void) {
  const account = useAccount();
  // Not cleared on unmount, so that the last keystrokes before leaving are saved too.
  const autosaveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function saveDraft(draft: TicketDraft): Promise<void> {
    clearTimeout(autosaveTimer.current);
    return account.database.transaction((db) => ticketDraft.set(db, draft)).catch(onSaveError);
  }

  function scheduleSave(draft: TicketDraft): void {
    clearTimeout(autosaveTimer.current);
    autosaveTimer.current = setTimeout(() => saveDraft(draft), AUTOSAVE_DELAY_MS);
  }

  const sendMutation = useMutation({
    mutationFn(draft: TicketDraft) {
      clearTimeout(autosaveTimer.current);
      return sendTicket(account, draft, log);
    },
    // A change made during the request must not restore the draft that was sent.
    onSuccess: () => clearTimeout(autosaveTimer.current),
  });

  return { scheduleSave, discardDraft: () => saveDraft(EMPTY_TICKET_DRAFT), sendMutation };
}
