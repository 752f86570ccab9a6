import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'fast-deep-equal';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { playHaptic } from '@/components/haptics';
import { useInvalidFormToast } from '@/components/useInvalidFormToast';
import { useReportBlockers, useSendReport } from '@/hooks/useReports';
import { getErrorMessage } from '@/i18n/errorMessages';
import { getFailureCode } from '@/lib/api/ApiError';
import type { Profile, Report } from '@/lib/api/generated';
import type { ReportBlocker } from '@/lib/db/reportBlockerRepository';
import { createReportFormSchema, type ReportScope } from '@/lib/domain/reportScope';

/** False for a record that a completed sync would send. */
export function needsCorrection(blocker: ReportBlocker): boolean {
  return blocker.kind !== 'unsent' || blocker.item.status !== 'pending';
}

function useSendErrorMessage() {
  const { t } = useTranslation();
  return (error: unknown): string => {
    switch (getFailureCode(error)) {
      // Only the reply may have been lost, so the report is not known to be unsent.
      case 'offline':
        return t('reports.error.unconfirmed');
      case 'rate_limited':
        return t('reports.error.notSent', { reason: t('reports.error.rateLimited') });
      case 'payload_too_large':
        return t('reports.error.notSent', { reason: t('reports.error.tooLarge') });
      default:
        return t('reports.error.notSent', { reason: getErrorMessage(t, error) });
    }
  };
}

export function useReportForm(
  scope: ReportScope,
  profile: Profile,
  onQueued: (report: Report) => void,
) {
  const { t } = useTranslation();
  const showInvalidToast = useInvalidFormToast();
  const describeError = useSendErrorMessage();
  const sendMutation = useSendReport();
  const blockers = useReportBlockers(scope);
  const needsName = scope.format === 'pdf' && !profile.name;
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(createReportFormSchema(needsName)),
    defaultValues: { recipient: profile.email, name: '' },
  });
  const { isDirty } = useFormState({ control });

  function handleResult(report: Report | null) {
    playHaptic(report ? 'success' : 'error');
    if (!report) return;
    // The next report goes to the user again, unless they type another address for it.
    reset();
    onQueued(report);
  }

  const submitForm = handleSubmit((values) => {
    Keyboard.dismiss();
    sendMutation.mutate(
      { scope, ...values },
      { onSuccess: handleResult, onError: () => playHaptic('error') },
    );
  }, showInvalidToast);

  function getFailureMessage(): string | null {
    if (!isEqual(sendMutation.variables?.scope, scope)) return null;
    if (sendMutation.error) return describeError(sendMutation.error);
    const isBlocked = sendMutation.data === null && blockers.length > 0;
    return isBlocked ? t('reports.error.notSent', { reason: t('reports.error.blocked') }) : null;
  }

  const failureMessage = getFailureMessage();
  return {
    scope,
    profile,
    control,
    needsName,
    isDirty,
    isSending: sendMutation.isPending,
    failureMessage,
    // Sending syncs first, so a pending record is listed only after that has failed.
    blockers: blockers.filter((blocker) => failureMessage || needsCorrection(blocker)),
    submitForm,
  };
}

export type ReportForm = ReturnType<typeof useReportForm>;
