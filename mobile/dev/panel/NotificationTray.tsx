import { StyleSheet, View } from 'react-native';

import type { DevControls } from '../controls';
import { dismissNotification } from '../overrides/notifications';
import { useDevState } from '../state';
import { Chip, panelColors, Section } from './PanelParts';

interface NotificationTrayProps {
  controls: DevControls;
  /** Ongoing notifications are silent, so they appear only with the open panel. */
  includesOngoing: boolean;
}

export function NotificationTray({ controls, includesOngoing }: NotificationTrayProps) {
  const notifications = useDevState((state) => state.shownNotifications);
  return notifications
    .filter(({ isOngoing }) => includesOngoing || !isOngoing)
    .map(({ id, title, body, action }) => (
      <View key={id} style={styles.notification}>
        <Section title={`${title}\n${body}`}>
          {action && (
            <Chip
              isSelected
              label={action.title}
              onPress={() => controls.tapNotification(id, 'action')}
            />
          )}
          <Chip label="Open" onPress={() => controls.tapNotification(id, 'body')} />
          <Chip label="Dismiss" onPress={() => dismissNotification(id)} />
        </Section>
      </View>
    ));
}

const styles = StyleSheet.create({
  notification: { padding: 12, borderRadius: 16, backgroundColor: panelColors.surface },
});
