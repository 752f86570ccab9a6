import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { SitePickerSheet } from '@/screens/sites/SitePickerSheet';

/** Fixed at the first tap, so that the list never moves under the user's finger. */
export interface PunchInRequest {
  at: Date;
  nearbySiteIds: string[];
}

interface PunchInSheetProps {
  request: PunchInRequest | null;
  onSelect: (siteId: string, at: Date) => void;
  onClose: () => void;
}

export function PunchInSheet({ request, onSelect, onClose }: PunchInSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstantTime } = useFormat();
  return (
    <SitePickerSheet
      isOpen={request !== null}
      onClose={onClose}
      title={t('punch.whichSite')}
      subtitle={request ? t('punch.startsAt', { time: formatInstantTime(request.at) }) : undefined}
      firstSiteIds={request?.nearbySiteIds}
      onSelect={(siteId) => request && onSelect(siteId, request.at)}
      onCreate={() => navigation.navigate('SiteEditor', { punchInAt: request?.at.toISOString() })}
    />
  );
}
