import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { CountBadge } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/tokens';
import { useUnreadOfferCount } from '@/hooks/useOffers';

const TABS = [
  { name: 'Home', icon: 'home', labelKey: 'navigation.home' },
  { name: 'Week', icon: 'calendar', labelKey: 'navigation.week' },
  { name: 'Check', icon: 'shield', labelKey: 'navigation.check' },
  { name: 'Jobs', icon: 'briefcase', labelKey: 'navigation.jobs' },
  { name: 'Sites', icon: 'map-pin', labelKey: 'navigation.sites' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const unreadOfferCount = useUnreadOfferCount();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <Row
      role="tablist"
      paddingTop="sm"
      paddingBottom={Math.max(insets.bottom, space.sm)}
      paddingHorizontal="xxs"
      backgroundColor="surface"
      borderTopWidth={1}
      borderColor="border"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {TABS.map(({ name, icon, labelKey }) => {
        // Passing the parameters again keeps the week or period that the tab was showing.
        const params = state.routes.find((route) => route.name === name)?.params;
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primary' : 'mutedText';
        const count = name === 'Jobs' ? unreadOfferCount : 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? t('navigation.jobsUnread', { count }) : t(labelKey)}
            onPress={() => navigation.navigate(name, params)}
            style={{ flex: 1, alignItems: 'center', gap: space.xxs }}
          >
            <Column
              position="relative"
              paddingHorizontal="lg"
              paddingVertical={5}
              borderRadius="button"
              backgroundColor={isSelected ? 'primaryTint' : 'surface'}
            >
              <Icon name={icon} size={22} color={color} />
              <CountBadge count={count} />
            </Column>
            <Text variant="tab" color={color} numberOfLines={1}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
