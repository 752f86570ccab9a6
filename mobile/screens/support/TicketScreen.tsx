import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTickets } from '@/hooks/useSupport';
import type { SupportTicket, TicketReply } from '@/lib/api/generated';
import type { StackScreenProps } from '@/navigation/routes';
import { DownloadBanner } from '@/screens/sync/DownloadBanner';

import { TICKET_STATUS_STYLES } from './ticketStatusStyles';

function MessageCard({ message, isReply }: { message: TicketReply; isReply: boolean }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  return (
    <Card>
      <ListRow
        isCompact
        icon={isReply ? 'life-buoy' : 'user'}
        tone={isReply ? 'success' : 'neutral'}
        title={t(isReply ? 'support.ticket.agent' : 'support.ticket.you')}
        subtitle={formatInstant(message.createdAt, 'mediumWithYear')}
      />
      <Text>{message.body}</Text>
    </Card>
  );
}

function Conversation({ ticket }: { ticket: SupportTicket }) {
  const { t } = useTranslation();
  return (
    <>
      <Card gap="sm">
        <Text variant="heading" role="heading">
          {ticket.subject}
        </Text>
        <Row>
          <Pill
            {...TICKET_STATUS_STYLES[ticket.status]}
            label={t(`support.status.${ticket.status}`)}
          />
        </Row>
      </Card>
      <MessageCard message={ticket} isReply={false} />
      {ticket.replies.map((reply, index) => (
        <MessageCard key={index} message={reply} isReply />
      ))}
      {ticket.status === 'open' && (
        <Banner tone="primary" icon="clock" message={t('support.ticket.waiting')} />
      )}
      {ticket.status === 'closed' && (
        <Text variant="caption" align="center">
          {t('support.ticket.closed')}
        </Text>
      )}
    </>
  );
}

export function TicketScreen({ route, navigation }: StackScreenProps<'Ticket'>) {
  const { t } = useTranslation();
  const query = useTickets();
  const ticket = query.data && (query.data.find(({ id }) => id === route.params.ticketId) ?? null);
  return (
    <Screen
      hasOverlap={ticket !== null}
      title={t('support.ticket.title')}
      onRefresh={query.refetch}
      footer={
        <Button
          variant="tinted"
          icon="edit-3"
          label={t('support.ticket.writeAgain')}
          onPress={() => navigation.replace('NewTicket')}
        />
      }
    >
      <DownloadBanner query={query} offlineMessage={t('support.offline')} />
      <QueryState
        query={{ ...query, data: ticket }}
        empty={<EmptyState icon="message-square" title={t('support.ticket.missingTitle')} />}
      >
        {(data) => data && <Conversation ticket={data} />}
      </QueryState>
    </Screen>
  );
}
