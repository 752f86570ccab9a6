import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/OptionSheet';
import { QueryState } from '@/components/QueryState';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { useAddEmployerAlias } from '@/hooks/useHoursCheck';
import { useEmployers } from '@/hooks/useSites';
import { useViolationMessage } from '@/hooks/useViolationMessage';
import type { Employer } from '@/lib/db/employerRepository';

const MAX_COUNT_WITHOUT_SEARCH = 8;

interface AliasSheetProps {
  /** The name on the statement. Null closes the sheet. */
  source: Employer | null;
  onClose: () => void;
  onAliasAdded?: (target: Employer) => void;
}

export function AliasSheet({ source, onClose, onAliasAdded }: AliasSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { describeError } = useViolationMessage();
  const query = useEmployers();
  const employers = query.data ?? [];
  const addAlias = useAddEmployerAlias();

  function saveAlias(employerKey: string) {
    const target = employers.find((row) => row.employerKey === employerKey);
    if (!source || !target) return;
    addAlias.mutate(
      { source, target },
      {
        onSuccess() {
          onAliasAdded?.(target);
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
      isSearchable={employers.length > MAX_COUNT_WITHOUT_SEARCH}
      options={employers.map(({ employer, employerKey }) => ({
        value: employerKey,
        label: employer,
        icon: 'briefcase',
      }))}
      onSelect={saveAlias}
    >
      <Text color="mutedText">{t('check.alias.explanation', { name: source?.employer })}</Text>
      <QueryState query={query} />
    </OptionSheet>
  );
}
