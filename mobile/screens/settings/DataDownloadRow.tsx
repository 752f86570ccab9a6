import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useToast } from '@/components/Toast';
import { useDataDownload } from '@/hooks/useAccountActions';

export function DataDownloadRow() {
  const { t } = useTranslation();
  const toast = useToast();
  const download = useDataDownload();

  function startDownload() {
    if (!download.isPending) download.mutateAsync().catch(toast.showError);
  }

  return (
    <ListRow
      icon="download"
      tone="neutral"
      title={t('settings.download')}
      subtitle={t(download.isPending ? 'settings.downloading' : 'settings.downloadHint')}
      onPress={startDownload}
    />
  );
}
