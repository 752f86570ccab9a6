import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';

import type { ReportForm } from './useReportForm';

/** Of the window's height. With large text, a long message would otherwise cover the form. */
const MAX_MESSAGE_HEIGHT_RATIO = 0.25;

/** A failure is shown beside the button, where no scrolling can hide it. */
export function SendFooter({ form }: { form: ReportForm }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Column gap="sm">
      {!!form.failureMessage && (
        <ScrollView
          alwaysBounceVertical={false}
          style={{ maxHeight: height * MAX_MESSAGE_HEIGHT_RATIO }}
        >
          <Banner tone="danger" message={form.failureMessage} />
        </ScrollView>
      )}
      <Button
        icon="send"
        label={t(`reports.send.${form.scope.format}`)}
        isLoading={form.isSending}
        onPress={form.submitForm}
      />
    </Column>
  );
}
