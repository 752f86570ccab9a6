import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';

import type { DrawerParamList, RootStackParamList, TabParamList } from './routes';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** Closes any stack screens and shows a drawer screen. */
export function openDrawerScreen(target: NavigatorScreenParams<DrawerParamList>): void {
  navigationRef.navigate('Main', target, { pop: true });
}

/** Closes any stack screens and shows a tab. */
export function openTab(target: NavigatorScreenParams<TabParamList>): void {
  openDrawerScreen({ screen: 'Tabs', params: target });
}
