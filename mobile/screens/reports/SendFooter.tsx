import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';

import type { ReportForm } from './useReportForm';

/** A failure is shown beside the button, where no scrolling can hide it. */
export function SendFooter({ form }: { form: ReportForm }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {!!form.failureMessage && <Banner tone="danger" message={form.failureMessage} />}
      <Button
        icon="send"
        label={t(`reports.send.${form.scope.format}`)}
        isLoading={form.isSending}
        onPress={form.submitForm}
      />
    </Column>
  );
}
