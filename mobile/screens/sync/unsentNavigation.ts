import type { UnsentItem } from '@/lib/db/unsentRepository';
import { toLocalDate } from '@/lib/domain/dates';
import { navigationRef, openTab } from '@/navigation/navigationRef';

import { hasEditor } from './useUnsentReason';

/** Returns the function that opens the screen on which `item` is shown or can be fixed. */
export function getOpenHandler(item: UnsentItem): (() => void) | undefined {
  if (item.status === 'rejected' && !hasEditor(item)) {
    return () => navigationRef.navigate('NewTicket');
  }
  if (item.isDeleted || !item.content) return undefined;
  switch (item.type) {
    case 'entry':
      return () => navigationRef.navigate('EntryEditor', { entryId: item.id });
    case 'photo':
      return () => navigationRef.navigate('EntryEditor', { entryId: item.entryId });
    case 'site':
      return () => navigationRef.navigate('SiteEditor', { siteId: item.id });
    case 'punch': {
      const date = toLocalDate(new Date(item.content.inAt));
      const isOpen = item.content.status === 'open';
      return () => openTab(isOpen ? { screen: 'Home' } : { screen: 'Week', params: { date } });
    }
    case 'declaredHours': {
      const { employerKey, period } = item.content;
      return () => navigationRef.navigate('Employer', { employerKey, period });
    }
    case 'employerAlias':
      return () => openTab({ screen: 'Check' });
    case 'profile':
      return () => navigationRef.navigate('Profile');
  }
}
