import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandGradient } from '@/components/BrandGradient';
import { IconTile } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Mark } from '@/components/Mark';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/components/useIsLargeText';
import { getTradeName } from '@/constants/catalog';
import { space } from '@/constants/tokens';
import { useProfile } from '@/hooks/useProfile';
import { useLocale } from '@/i18n/useLocale';
import { SyncStatusRow } from '@/screens/sync/SyncStatusRow';

const ITEMS = [
  { name: 'Tabs', icon: 'home', labelKey: 'navigation.home' },
  { name: 'Reports', icon: 'send', labelKey: 'navigation.reports' },
  { name: 'Year', icon: 'bar-chart-2', labelKey: 'navigation.year' },
  { name: 'Archive', icon: 'archive', labelKey: 'navigation.archive' },
  { name: 'Offices', icon: 'navigation', labelKey: 'navigation.offices' },
  { name: 'Support', icon: 'life-buoy', labelKey: 'navigation.support' },
  { name: 'Settings', icon: 'settings', labelKey: 'navigation.settings' },
] as const;

function DrawerHeader() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const locale = useLocale();
  const profile = useProfile();
  return (
    <View style={{ padding: 20, paddingTop: Math.max(insets.top, space.md) + space.md }}>
      <BrandGradient style={{ borderBottomLeftRadius: 0 }} />
      <Column position="relative">
        <Column marginLeft="md" marginBottom="md">
          <Mark height={46} />
        </Column>
        <Text variant="title" color="onBrand" numberOfLines={2} maxScale={1.3}>
          {profile?.trade ? getTradeName(profile.trade, locale) : t('common.appName')}
        </Text>
        <Text variant="caption" color="onBrand" numberOfLines={1} maxScale={1.3}>
          {profile?.email}
        </Text>
      </Column>
    </View>
  );
}

export function DrawerContent({ state, navigation }: DrawerContentComponentProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const isLargeText = useIsLargeText();

  function openItem(name: (typeof ITEMS)[number]['name']) {
    navigation.navigate(name, name === 'Tabs' ? { screen: 'Home' } : undefined);
    navigation.closeDrawer();
  }

  return (
    <Column flex={1} aria-hidden={!isOpen}>
      <DrawerHeader />
      <ScrollView contentContainerStyle={{ paddingVertical: space.md }}>
        {ITEMS.map(({ name, icon, labelKey }) => {
          const isCurrent = state.routes[state.index]?.name === name;
          return (
            <Touchable
              key={name}
              accessibilityState={{ selected: isCurrent }}
              tabIndex={isOpen ? 0 : -1}
              onPress={() => openItem(name)}
            >
              <Row gap="md" paddingHorizontal={20} paddingVertical="sm">
                {!isLargeText && <IconTile name={icon} tone={isCurrent ? 'primary' : 'neutral'} />}
                <Text variant="label" color={isCurrent ? 'primary' : 'text'}>
                  {t(labelKey)}
                </Text>
              </Row>
            </Touchable>
          );
        })}
      </ScrollView>
      <Column
        paddingHorizontal={20}
        paddingBottom={insets.bottom}
        borderTopWidth={1}
        borderColor="border"
      >
        <SyncStatusRow />
      </Column>
    </Column>
  );
}
