import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useToast } from '@/components/Toast';
import { useRuntime } from '@/hooks/useRuntime';

/** Signs out without a confirmation, for the stages in which the phone holds no unsent record. */
export function OtherAccountButton() {
  const { t } = useTranslation();
  const toast = useToast();
  const { session } = useRuntime();
  return (
    <Button
      variant="text"
      label={t('auth.useOtherEmail')}
      onPress={() => session.signOut().catch(toast.showError)}
    />
  );
}
