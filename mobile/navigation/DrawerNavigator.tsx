import { createDrawerNavigator } from '@react-navigation/drawer';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useColors } from '@/components/useColors';
import { useInterruptedDraft } from '@/hooks/useEntryDrafts';
import { usePhotoCleanup } from '@/hooks/usePhotos';
import { useAccountDistanceUnit } from '@/hooks/useProfile';
import { ArchiveScreen } from '@/screens/archive/ArchiveScreen';
import { OfficesScreen } from '@/screens/offices/OfficesScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SupportScreen } from '@/screens/support/SupportScreen';
import { YearScreen } from '@/screens/year/YearScreen';

import { DrawerContent } from './DrawerContent';
import type { DrawerParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Drawer = createDrawerNavigator<DrawerParamList>();

export function DrawerNavigator() {
  const { t } = useTranslation();
  const colors = useColors();
  useAccountDistanceUnit();
  const width = Math.min(useWindowDimensions().width * 0.8, 360);
  const navigation = useNavigation();
  useInterruptedDraft((entryId) => navigation.navigate('EntryEditor', { entryId }));
  usePhotoCleanup();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerContent {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t('navigation.closeMenu'),
      }}
    >
      <Drawer.Screen name="Tabs" component={TabNavigator} />
      <Drawer.Screen name="Reports" component={ReportsScreen} />
      <Drawer.Screen name="Year" component={YearScreen} />
      <Drawer.Screen name="Archive" component={ArchiveScreen} />
      <Drawer.Screen name="Offices" component={OfficesScreen} />
      <Drawer.Screen name="Support" component={SupportScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}
