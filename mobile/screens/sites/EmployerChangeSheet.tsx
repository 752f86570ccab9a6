import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/OptionSheet';
import type { EmployerChange } from '@/lib/operations/sites';

interface EmployerChangeSheetProps {
  /** Null closes the sheet. */
  names: { previous: string; next: string } | null;
  onSelect: (change: EmployerChange) => void;
  onClose: () => void;
}

export function EmployerChangeSheet({ names, onSelect, onClose }: EmployerChangeSheetProps) {
  const { t } = useTranslation();
  const { previous = '', next = '' } = names ?? {};
  return (
    <OptionSheet<EmployerChange>
      isOpen={names !== null}
      onClose={onClose}
      title={t('sites.employerChange.title')}
      onSelect={onSelect}
      options={[
        {
          value: 'newEmployer',
          icon: 'briefcase',
          label: t('sites.employerChange.newEmployer'),
          description: t('sites.employerChange.newEmployerHint', { previous }),
        },
        {
          value: 'nameFix',
          icon: 'edit-2',
          label: t('sites.employerChange.nameFix'),
          description: t('sites.employerChange.nameFixHint', { previous, next }),
        },
      ]}
    />
  );
}
