import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useConfirm } from '@/components/ConfirmDialog';
import { FormTextField } from '@/components/FormTextField';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTicketActions, useTicketFormData } from '@/hooks/useSupport';
import { hasDraftText, type TicketDraft, ticketSchema } from '@/lib/domain/ticketDraft';

import { DiagnosticLogCard } from './DiagnosticLogCard';

function useTicketForm(draft: TicketDraft, log: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const confirm = useConfirm();
  const { scheduleSave, discardDraft, send } = useTicketActions(log, toast.showError);
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(ticketSchema),
    defaultValues: draft,
  });

  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => scheduleSave(values) }),
    [subscribe, scheduleSave],
  );

  const submit = handleSubmit((values) =>
    send.mutate(values, {
      onSuccess() {
        toast.showSuccess(t('support.form.sent'));
        navigation.goBack();
      },
      onError: toast.showError,
    }),
  );

  async function discard() {
    const isConfirmed = await confirm({
      icon: 'trash-2',
      isDestructive: true,
      title: t('support.draft.discardTitle'),
      message: t('support.draft.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
    if (!isConfirmed) return;
    await discardDraft();
    navigation.goBack();
  }

  return { control, submit, discard, isSending: send.isPending, hasFailed: send.isError };
}

function TicketForm({ draft, log }: { draft: TicketDraft; log: string }) {
  const { t } = useTranslation();
  const { email } = useAccount();
  const isOnline = useIsOnline();
  const { control, submit, discard, isSending, hasFailed } = useTicketForm(draft, log);
  const { field: logField } = useController({ control, name: 'includesLog' });
  const hasText = useWatch({ control, compute: hasDraftText });
  const isDisabled = !hasText || isSending;

  return (
    <Screen
      title={t('support.form.title')}
      subtitle={t('support.form.subtitle')}
      actions={[
        { icon: 'trash-2', label: t('support.draft.discard'), onPress: discard, isDisabled },
      ]}
      footer={
        <Button icon="send" label={t('support.form.send')} isLoading={isSending} onPress={submit} />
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
