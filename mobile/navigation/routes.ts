import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** In every list, a `date` is yyyy-MM-dd and a `period` is yyyy-MM. */
export type TabParamList = {
  Home: undefined;
  Week: { date?: string } | undefined;
  Check: { period?: string } | undefined;
  Jobs: undefined;
  Sites: undefined;
};

export type DrawerParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Reports: { year: number } | undefined;
  Year: undefined;
  Archive: undefined;
  Offices: undefined;
  Support: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  FirstSync: undefined;
  ProfileSetup: undefined;
  Reauthenticate: undefined;
  Main: NavigatorScreenParams<DrawerParamList> | undefined;
  Profile: undefined;
  EntryEditor: { entryId?: string; date?: string };
  Unsent: undefined;
  Employer: { employerKey: string; period: string };
  Import: undefined;
  SendComplaint: { period: string; employerKey?: string };
  Offer: { offerId: string };
  /**
   * A `siteId` that does not exist yet becomes the new site's id. `punchInAt` is the ISO instant
   * at which to punch in once the new site is saved.
   */
  SiteEditor: { siteId?: string; punchInAt?: string };
  Ticket: { ticketId: string };
  NewTicket: undefined;
  Privacy: undefined;
  About: undefined;
  DeleteAccount: undefined;
  AutomaticHours: undefined;
  Reminders: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- module augmentation
    interface RootParamList extends RootStackParamList {}
  }
}
