import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { AnimatedCard } from '@/components/Card';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { useAutomaticHoursActions } from '@/hooks/useAutomaticHours';
import { useFormat } from '@/hooks/useFormat';
import { listPromptSiteIds, type Prompt } from '@/lib/domain/geofence/prompts';

import { useSiteNames } from './useSiteNames';

/** Offers to punch at the time of an arrival or departure, as its notification does. */
export function PromptCard({ prompt }: { prompt: Prompt }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { formatInstantTime } = useFormat();
  const getSiteNames = useSiteNames();
  const { acceptPrompt, declinePrompt } = useAutomaticHoursActions();
  const { type, atMs, isAutomatic } = prompt;
  const siteIds = listPromptSiteIds(prompt);
  const time = formatInstantTime(new Date(atMs));
  const acceptLabel = t(`automaticHours.prompt.${type}.accept`, { time });

  function punchAtSite(siteId: string) {
    acceptPrompt({ type, atMs, siteId }).then((hasPunched) => {
      if (hasPunched) toast.showSuccess(t('automaticHours.prompt.punched', { time }));
    }, toast.showError);
  }

  return (
    <AnimatedCard>
      <ListRow
        isCompact
        icon={type === 'arrival' ? 'log-in' : 'log-out'}
        tone={type === 'arrival' ? 'success' : 'primary'}
        title={getSiteNames(siteIds)}
        subtitle={t(`automaticHours.prompt.${type}.${isAutomatic ? 'automatic' : 'manual'}`, {
          time,
        })}
      />
      {!(type === 'arrival' && isAutomatic) &&
        siteIds.map((siteId) => (
          <Column key={siteId} gap="xs">
            {siteIds.length > 1 && (
              <Text variant="caption" numberOfLines={2}>
                {getSiteNames([siteId])}
              </Text>
            )}
            <Button
              variant="tinted"
              label={acceptLabel}
              accessibilityLabel={`${acceptLabel}, ${getSiteNames([siteId])}`}
              onPress={() => punchAtSite(siteId)}
            />
          </Column>
        ))}
      <Button
        variant="muted"
        label={t(`automaticHours.prompt.${type}.decline`)}
        onPress={() => declinePrompt(atMs).catch(toast.showError)}
      />
    </AnimatedCard>
  );
}
