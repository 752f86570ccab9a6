import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { ListRow } from '@/components/ListRow';
import { emailSchema } from '@/lib/domain/fieldSchemas';

import { EmployerField } from './EmployerField';
import type { ReportForm } from './useReportForm';

interface DeliveryCardProps {
  form: ReportForm;
  onEmployerChange: (employerKey: string | undefined) => void;
}

export function DeliveryCard({ form, onEmployerChange }: DeliveryCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, scope, profile, needsName, isSending } = form;
  const recipient = useWatch({ control, name: 'recipient' });
  const isOwnAddress = emailSchema.safeParse(recipient).data === profile.email;
  const isPdf = scope.format === 'pdf';
  return (
    <Card>
      {isPdf && <EmployerField scope={scope} onChange={onEmployerChange} />}
      {needsName && (
        <FormTextField
          control={control}
          name="name"
          keypad="name"
          autoComplete="name"
          label={t('reports.delivery.name')}
          hint={t('reports.delivery.nameHint')}
          isReadOnly={isSending}
        />
      )}
      {isPdf && !!profile.name && (
        <ListRow
          isCompact
          icon="user"
          tone="neutral"
          title={profile.name}
          subtitle={t('reports.delivery.namePrinted')}
          onPress={() => navigation.navigate('Profile')}
        />
      )}
      <FormTextField
        control={control}
        name="recipient"
        keypad="email"
        label={t('reports.delivery.recipient')}
        hint={t(isOwnAddress ? 'reports.delivery.ownHint' : 'reports.delivery.otherHint')}
        isReadOnly={isSending}
      />
    </Card>
  );
}
