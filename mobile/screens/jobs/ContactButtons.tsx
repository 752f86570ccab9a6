import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useToast } from '@/components/Toast';
import { useWrappingEmail } from '@/components/useWrappingEmail';
import { useServices } from '@/hooks/useRuntime';
import type { Contact } from '@/lib/domain/offerContacts';

interface ContactButtonsProps {
  phone: Contact | null;
  email: Contact | null;
}

export function ContactButtons({ phone, email }: ContactButtonsProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { systemLinks } = useServices();
  const emailText = useWrappingEmail(email?.label ?? '');

  function openContact({ url, label }: Contact) {
    systemLinks
      .openUrl(url)
      .catch(() => toast.showError(t('jobs.offer.openFailed', { contact: label })));
  }

  return (
    <>
      {phone && (
        <Button
          variant="success"
          icon="phone"
          label={t('jobs.offer.call', { number: phone.label })}
          onPress={() => openContact(phone)}
        />
      )}
      {email && (
        <Button
          variant={phone ? 'muted' : 'primary'}
          icon="mail"
          label={t('jobs.offer.email', { address: emailText })}
          accessibilityLabel={t('jobs.offer.email', { address: email.label })}
          onPress={() => openContact(email)}
        />
      )}
    </>
  );
}
