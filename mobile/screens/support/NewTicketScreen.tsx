import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useWrappingEmail } from '@/components/useWrappingEmail';
import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTicketFormData } from '@/hooks/useSupport';
import { hasDraftText, type TicketDraft } from '@/lib/domain/ticketDraft';

import { DiagnosticLogCard } from './DiagnosticLogCard';
import { useTicketForm } from './useTicketForm';

function TicketForm({ draft, log }: { draft: TicketDraft; log: string }) {
  const { t } = useTranslation();
  const email = useWrappingEmail(useAccount().email);
  const isOnline = useIsOnline();
  const { control, submitTicket, confirmDiscard, isSending, hasFailed } = useTicketForm(draft, log);
  const { field: logField } = useController({ control, name: 'includesLog' });
  const hasText = useWatch({ control, compute: hasDraftText });
  const isDiscardDisabled = !hasText || isSending;

  return (
    <Screen
      title={t('support.form.title')}
      subtitle={t('support.form.subtitle')}
      actions={[
        {
          icon: 'trash-2',
          label: t('support.draft.discard'),
          onPress: confirmDiscard,
          isDisabled: isDiscardDisabled,
        },
      ]}
      footer={
        <Button
          icon="send"
          label={t('support.form.send')}
          isLoading={isSending}
          onPress={submitTicket}
        />
      }
    >
      {hasFailed ? (
        <Banner tone="danger" message={t('support.form.failed')} />
      ) : (
        !isOnline && <Banner icon="wifi-off" message={t('support.form.offline')} />
      )}
      <Card>
        <FormTextField
          control={control}
          name="subject"
          label={t('support.form.subject')}
          isReadOnly={isSending}
        />
        <FormTextField
          multiline
          control={control}
          name="body"
          label={t('support.form.body')}
          hint={t('support.form.bodyHint')}
          isReadOnly={isSending}
        />
      </Card>
      <DiagnosticLogCard log={log} isAttached={logField.value} onChange={logField.onChange} />
      <Text variant="caption" align="center">
        {t('support.form.replyTo', { email })}
      </Text>
    </Screen>
  );
}

export function NewTicketScreen() {
  const { t } = useTranslation();
  const query = useTicketFormData();
  if (query.data) return <TicketForm {...query.data} />;
  return (
    <Screen title={t('support.form.title')} subtitle={t('support.form.subtitle')}>
      <QueryState query={query} />
    </Screen>
  );
}
