import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from './Toast';

/** An `onInvalid` handler for long forms, whose faulty field may be scrolled out of view. */
export function useInvalidFormToast() {
  const { t } = useTranslation();
  const toast = useToast();
  return (errors: FieldErrors) =>
    toast.showError(t('log.fieldsToFix', { count: Object.keys(errors).length }));
}
