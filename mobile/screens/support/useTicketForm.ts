import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ConfirmDialog';
import { useToast } from '@/components/Toast';
import { useTicketActions } from '@/hooks/useSupport';
import { type TicketDraft, ticketSchema } from '@/lib/domain/ticketDraft';

/** The form of a new ticket. Every change is saved as the draft. */
export function useTicketForm(draft: TicketDraft, log: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const confirm = useConfirm();
  const { scheduleSave, discardDraft, sendMutation } = useTicketActions(log, toast.showError);
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(ticketSchema),
    defaultValues: draft,
  });

  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => scheduleSave(values) }),
    [subscribe, scheduleSave],
  );

  const submitTicket = handleSubmit((values) =>
    sendMutation.mutate(values, {
      onSuccess() {
        toast.showSuccess(t('support.form.sent'));
        navigation.goBack();
      },
      onError: toast.showError,
    }),
  );

  async function confirmDiscard() {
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

  return {
    control,
    submitTicket,
    confirmDiscard,
    isSending: sendMutation.isPending,
    hasFailed: sendMutation.isError,
  };
}
