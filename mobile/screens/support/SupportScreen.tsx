import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormat } from '@/hooks/useFormat';
import { useTicketDraft, useTickets } from '@/hooks/useSupport';
import type { SupportTicket } from '@/lib/api/generated';
import { hasDraftText } from '@/lib/domain/ticketDraft';
import { DownloadBanner } from '@/screens/sync/DownloadBanner';

import { TICKET_STATUS_STYLES } from './ticketStatusStyles';

function TicketRow({ ticket }: { ticket: SupportTicket }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useFormat();
  const status = t(`support.status.${ticket.status}`);
  const lastMessage = ticket.replies.at(-1) ?? ticket;
  return (
    <ListRow
      {...TICKET_STATUS_STYLES[ticket.status]}
      title={ticket.subject}
      subtitle={`${status} · ${formatInstant(lastMessage.createdAt, 'shortWithYear')}`}
      onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
    />
  );
}

function TicketHistory({ tickets }: { tickets: SupportTicket[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('support.history')} />
      <ListCard>
        {tickets.map((ticket) => (
          <TicketRow key={ticket.id} ticket={ticket} />
        ))}
      </ListCard>
    </>
  );
}

export function SupportScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTickets();
  const draft = useTicketDraft();
  const hasDraft = hasDraftText(draft);
  const writeAction = {
    icon: 'edit-3',
    label: t(hasDraft ? 'support.draft.resume' : 'support.write'),
    onPress: () => navigation.navigate('NewTicket'),
  } as const;

  return (
    <Screen
      leading="menu"
      title={t('navigation.support')}
      subtitle={t('support.subtitle')}
      onRefresh={query.refetch}
      footer={query.data?.length !== 0 && <Button {...writeAction} />}
    >
      <DownloadBanner query={query} offlineMessage={t('support.offline')} />
      {hasDraft && (
        <ListCard>
          <ListRow
            icon="edit-3"
            tone="warning"
            title={draft.subject.trim() || t('support.draft.untitled')}
            subtitle={t('support.draft.notSent')}
            onPress={writeAction.onPress}
          />
        </ListCard>
      )}
      <QueryState
        query={query}
        empty={
          <EmptyState
            icon="life-buoy"
            title={t('support.emptyTitle')}
            message={t('support.emptyMessage')}
            action={writeAction}
          />
        }
      >
        {(tickets) => <TicketHistory tickets={tickets} />}
      </QueryState>
    </Screen>
  );
}
