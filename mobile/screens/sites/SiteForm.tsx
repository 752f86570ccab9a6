import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useConfirm } from '@/components/ConfirmDialog';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { useToast } from '@/components/Toast';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useInvalidFormToast } from '@/components/useInvalidFormToast';
import { useFormat } from '@/hooks/useFormat';
import { usePunchActions } from '@/hooks/usePunchActions';
import { useSiteActions } from '@/hooks/useSiteActions';
import { useViolationMessage } from '@/hooks/useViolationMessage';
import type { Profile } from '@/lib/api/generated';
import type { SiteRecord } from '@/lib/domain/records';
import type { EmployerChange, SiteInput } from '@/lib/operations/sites';

import { EmployerChangeSheet } from './EmployerChangeSheet';
import { SiteIdentityCard, SiteLocationCard, SiteTravelCard } from './SiteCards';
import { useSiteForm } from './useSiteForm';

interface SiteFormProps {
  siteId: string;
  site: SiteRecord | null;
  profile: Profile | null;
  punchInAt?: string;
}

export function SiteForm({ siteId, site, profile, punchInAt }: SiteFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const confirm = useConfirm();
  const showInvalidToast = useInvalidFormToast();
  const { formatInstantTime } = useFormat();
  const { describeError } = useViolationMessage();
  const actions = useSiteActions(siteId);
  const { punchIn } = usePunchActions();
  const { control, handleSubmit, toSiteInput } = useSiteForm(siteId, site);
  const { isDirty, isSubmitting } = useFormState({ control });
  const { allowLeaving } = useDiscardGuard(isDirty);
  /** The input that waits for the user's EmployerChange. */
  const [pendingInput, setPendingInput] = useState<SiteInput | null>(null);

  function goBackOnSuccess(operation: Promise<unknown>, message: string): Promise<void> {
    return operation.then(
      () => {
        toast.showSuccess(message);
        allowLeaving();
        navigation.goBack();
      },
      (error: unknown) => toast.showError(describeError(error)),
    );
  }

  async function saveAndPunchIn(input: SiteInput, employerChange?: EmployerChange) {
    await actions.saveSite(input, employerChange);
    if (punchInAt) await punchIn(siteId, new Date(punchInAt));
  }

  function saveSite(input: SiteInput, employerChange?: EmployerChange) {
    const archiveMessage = t(input.archived ? 'sites.archivedDone' : 'sites.restoredDone');
    const message = site && site.archived !== input.archived ? archiveMessage : t('sites.saved');
    return goBackOnSuccess(saveAndPunchIn(input, employerChange), message);
  }

  /** Archiving and restoring also save the form, so that no typed change is lost. */
  function submitForm(changes: Partial<SiteInput>) {
    return handleSubmit(async (values) => {
      const input = { ...toSiteInput(values), ...changes };
      if (site && site.employer !== input.employer) setPendingInput(input);
      else await saveSite(input);
    }, showInvalidToast)();
  }

  async function deleteSite() {
    const isConfirmed = await confirm({
      icon: 'trash-2',
      isDestructive: true,
      title: t('sites.deleteTitle'),
      message: t('sites.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) await goBackOnSuccess(actions.deleteSite(), t('sites.deleted'));
  }

  return (
    <Screen
      title={t(site ? 'sites.editTitle' : 'log.newSite')}
      subtitle={
        punchInAt
          ? t('punch.startsAt', { time: formatInstantTime(punchInAt) })
          : (site?.name ?? t('sites.newHint'))
      }
      actions={site ? [{ icon: 'trash-2', label: t('sites.delete'), onPress: deleteSite }] : []}
      footer={
        <Button
          label={t(punchInAt ? 'sites.saveAndPunchIn' : 'common.save')}
          variant={punchInAt ? 'success' : 'primary'}
          isLoading={isSubmitting}
          onPress={() => submitForm({})}
        />
      }
    >
      <SiteIdentityCard control={control} />
      <SiteLocationCard control={control} profile={profile} />
      <SiteTravelCard control={control} profile={profile} />
      <Card>
        <FormTextField multiline control={control} name="notes" label={t('sites.notes')} />
      </Card>
      {site && (
        <Button
          variant="tinted"
          icon={site.archived ? 'rotate-ccw' : 'archive'}
          label={t(site.archived ? 'sites.restore' : 'sites.archive')}
          onPress={() => submitForm({ archived: !site.archived })}
        />
      )}
      <EmployerChangeSheet
        names={site && pendingInput && { previous: site.employer, next: pendingInput.employer }}
        onSelect={(change) => pendingInput && saveSite(pendingInput, change)}
        onClose={() => setPendingInput(null)}
      />
    </Screen>
  );
}
