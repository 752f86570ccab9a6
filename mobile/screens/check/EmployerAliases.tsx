import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { useConfirm } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { QueryErrorBanner } from '@/components/QueryErrorBanner';
import { SectionHeader } from '@/components/SectionHeader';
import { useToast } from '@/components/Toast';
import { useEmployerAliases, useRemoveEmployerAlias } from '@/hooks/useHoursCheck';
import { useViolationMessage } from '@/hooks/useViolationMessage';
import type { EmployerAliasRecord } from '@/lib/domain/records';

export function EmployerAliases({ employerKey }: { employerKey: string }) {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const { describeError } = useViolationMessage();
  const removeAlias = useRemoveEmployerAlias();
  const query = useEmployerAliases();
  if (!query.data) return <QueryErrorBanner query={query} message={t('check.alias.loadFailed')} />;
  const aliases = query.data.filter((alias) => alias.employerKey === employerKey);
  if (aliases.length === 0) return null;

  async function confirmRemoval(alias: EmployerAliasRecord) {
    const isConfirmed = await confirm({
      icon: 'link',
      title: t('check.alias.separateTitle'),
      message: t('check.alias.separateMessage', { name: alias.alias, employer: alias.employer }),
      confirmLabel: t('check.alias.separate'),
    });
    if (!isConfirmed) return;
    removeAlias.mutate(alias, {
      onSuccess: () => toast.showSuccess(t('check.alias.separated')),
      onError: (error) => toast.showError(describeError(error)),
    });
  }

  return (
    <>
      <SectionHeader title={t('check.alias.heading')} />
      <ListCard>
        {aliases.map((alias) => (
          <ListRow
            key={alias.id}
            icon="link"
            title={alias.alias}
            trailing={
              <Button
                variant="text"
                label={t('check.alias.separate')}
                accessibilityLabel={t('check.alias.separateName', { name: alias.alias })}
                onPress={() => confirmRemoval(alias)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
