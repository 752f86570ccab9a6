import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { useAppStage } from '@/hooks/useAppStage';
import { useNotificationTarget } from '@/hooks/useNotificationTarget';
import { FirstSyncScreen } from '@/screens/auth/FirstSyncScreen';
import { ReauthenticateScreen } from '@/screens/auth/ReauthenticateScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { AutomaticHoursScreen } from '@/screens/automaticHours/AutomaticHoursScreen';
import { EmployerScreen } from '@/screens/check/EmployerScreen';
import { ImportScreen } from '@/screens/declaredImport/ImportScreen';
import { EntryEditorScreen } from '@/screens/entry/EntryEditorScreen';
import { OfferScreen } from '@/screens/jobs/OfferScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { ProfileSetupScreen } from '@/screens/profile/ProfileSetupScreen';
import { RemindersScreen } from '@/screens/reminders/RemindersScreen';
import { SendComplaintScreen } from '@/screens/reports/SendComplaintScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { SiteEditorScreen } from '@/screens/sites/SiteEditorScreen';
import { NewTicketScreen } from '@/screens/support/NewTicketScreen';
import { TicketScreen } from '@/screens/support/TicketScreen';
import { UnsentScreen } from '@/screens/sync/UnsentScreen';

import { DrawerNavigator } from './DrawerNavigator';
import { navigationRef } from './navigationRef';
import { openNotificationTarget } from './openNotificationTarget';
import type { RootStackParamList } from './routes';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({ onReady }: { onReady: () => void }) {
  const stage = useAppStage();
  const theme = useNavigationTheme();
  const [isMounted, setIsMounted] = useState(false);
  useNotificationTarget(isMounted && stage === 'ready', openNotificationTarget);

  function handleReady() {
    setIsMounted(true);
    onReady();
  }

  if (stage === 'loading') return null;
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={handleReady}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {stage === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {stage === 'firstSync' && <Stack.Screen name="FirstSync" component={FirstSyncScreen} />}
        {stage === 'profileSetup' && (
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        )}
        {stage === 'ready' && (
          <>
            <Stack.Screen name="Main" component={DrawerNavigator} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
            <Stack.Screen name="Unsent" component={UnsentScreen} />
            <Stack.Screen name="Employer" component={EmployerScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="SendComplaint" component={SendComplaintScreen} />
            <Stack.Screen name="Offer" component={OfferScreen} />
            <Stack.Screen name="SiteEditor" component={SiteEditorScreen} />
            <Stack.Screen name="Ticket" component={TicketScreen} />
            <Stack.Screen name="NewTicket" component={NewTicketScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            <Stack.Screen name="AutomaticHours" component={AutomaticHoursScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
          </>
        )}
        {stage !== 'signedOut' && (
          <Stack.Screen
            navigationKey={stage}
            name="Reauthenticate"
            component={ReauthenticateScreen}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
