import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/OptionSheet';
import { useToast } from '@/components/Toast';
import { useAddEmployerAlias } from '@/hooks/useHoursCheck';
import { useEmployers } from '@/hooks/useSites';
import { useViolationMessage } from '@/hooks/useViolationMessage';
import type { Employer } from '@/lib/db/employerRepository';

const MAX_UNSEARCHED_COUNT = 8;

interface AliasSheetProps {
  /** The name on the statement. Null closes the sheet. */
  source: Employer | null;
  onClose: () => void;
  onJoined?: (target: Employer) => void;
}

export function AliasSheet({ source, onClose, onJoined }: AliasSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { describeError } = useViolationMessage();
  const employers = useEmployers().data ?? [];
  const addAlias = useAddEmployerAlias();

  function joinEmployer(employerKey: string) {
    const target = employers.find((row) => row.employerKey === employerKey);
    if (!source || !target) return;
    addAlias.mutate(
      { source, target },
      {
        onSuccess() {
          onJoined?.(target);
          toast.showSuccess(t('check.alias.joined', { employer: target.employer }));
        },
        onError: (error) => toast.showError(describeError(error)),
      },
    );
  }

  return (
    <OptionSheet
      isOpen={source !== null}
      onClose={onClose}
      title={t('check.alias.action')}
      subtitle={t('check.alias.explanation', { name: source?.employer })}
      isSearchable={employers.length > MAX_UNSEARCHED_COUNT}
      options={employers.map(({ employer, employerKey }) => ({
        value: employerKey,
        label: employer,
        icon: 'briefcase',
      }))}
      onSelect={joinEmployer}
    />
  );
}
