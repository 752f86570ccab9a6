import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useToast } from '@/components/Toast';
import { useImportContext, useImportFile } from '@/hooks/useDeclaredImport';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/i18n/errorMessages';
import { getFailureCode } from '@/lib/api/ApiError';
import type { PickedDocument } from '@/lib/services/types';
import { ConnectionBanner } from '@/screens/sync/ConnectionBanner';

import { ImportIntro } from './ImportIntro';
import { ImportReview } from './ImportReview';

interface FailureBannerProps {
  document: PickedDocument;
  /** Null when the file was read and has no lines. */
  error: Error | null;
  onRetry: () => void;
}

function FailureBanner({ document, error, onRetry }: FailureBannerProps) {
  const { t } = useTranslation();
  const code = getFailureCode(error);

  function describeCause(): string {
    if (!error) return t('declaredImport.noRows');
    return code === 'payload_too_large' ? t('declaredImport.tooLarge') : getErrorMessage(t, error);
  }

  const isTransient = code === 'offline' || code === 'internal_error';
  return (
    <Banner
      tone="danger"
      message={t('declaredImport.failure', { fileName: document.name, cause: describeCause() })}
      action={isTransient ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}

export function ImportScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const contextQuery = useImportContext();
  const { preview, chooseFile, shareTemplate } = useImportFile();
  const { data, error, variables: document } = preview;
  const isEmptyFile = data?.rows.length === 0 && data.errors.length === 0;
  const requestFile = () => chooseFile().catch(toast.showError);

  if (data && document && !isEmptyFile && contextQuery.data) {
    return (
      <ImportReview
        fileName={document.name}
        preview={data}
        context={contextQuery.data}
        onChooseFile={requestFile}
      />
    );
  }
  return (
    <Screen
      title={t('declaredImport.title')}
      subtitle={t('declaredImport.subtitle')}
      footer={
        <Button
          icon="upload"
          label={t(preview.isPending ? 'declaredImport.reading' : 'declaredImport.chooseFile')}
          isLoading={preview.isPending}
          isDisabled={!isOnline || !contextQuery.data}
          onPress={requestFile}
        />
      }
    >
      {isOnline ? (
        <ConnectionBanner />
      ) : (
        <Banner icon="wifi-off" message={t('declaredImport.offline')} />
      )}
      {document && (error || isEmptyFile) && (
        <FailureBanner document={document} error={error} onRetry={() => preview.mutate(document)} />
      )}
      <QueryState query={contextQuery}>
        {() => <ImportIntro onShareTemplate={() => shareTemplate().catch(toast.showError)} />}
      </QueryState>
    </Screen>
  );
}
