import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { DevControls } from '../controls';
import { isBrowser, PERMISSION_NAMES, useDevState } from '../state';
import { ClockSection } from './ClockSection';
import { NotificationTray } from './NotificationTray';
import { Chip, panelColors, Section } from './PanelParts';
import { PositionSection } from './PositionSection';
import { ServerSection } from './ServerSection';

const STATUS_LABELS = [
  [undefined, isBrowser ? 'Not asked' : 'Device'],
  ['granted', 'Granted'],
  ['denied', 'Denied'],
  ['blocked', 'Blocked'],
] as const;

function PanelContent({ controls }: { controls: DevControls }) {
  const { isOffline, permissions } = useDevState();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <NotificationTray controls={controls} includesOngoing />
      <ServerSection controls={controls} />
      <Section title="Network">
        <Chip label="Online" isSelected={!isOffline} onPress={() => controls.setOffline(false)} />
        <Chip label="Offline" isSelected={isOffline} onPress={() => controls.setOffline(true)} />
      </Section>
      <ClockSection controls={controls} />
      <PositionSection controls={controls} />
      {PERMISSION_NAMES.map((name) => (
        <Section key={name} title={`Permission: ${name}`}>
          {STATUS_LABELS.map(([status, label]) => (
            <Chip
              key={label}
              label={label}
              isSelected={permissions[name] === status}
              onPress={() => controls.setPermissions({ [name]: status })}
            />
          ))}
        </Section>
      ))}
    </ScrollView>
  );
}

export function DevPanel({ controls }: { controls: DevControls }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {isBrowser && !isOpen && (
        <View style={styles.tray}>
          <NotificationTray controls={controls} includesOngoing={false} />
        </View>
      )}
      {isOpen && (
        <View style={styles.panel}>
          <PanelContent controls={controls} />
        </View>
      )}
      <Pressable
        role="button"
        aria-label="Dev panel"
        aria-expanded={isOpen}
        hitSlop={12}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <Text style={styles.handleLabel}>{isOpen ? '×' : 'D\nE\nV'}</Text>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  tray: { position: 'absolute', top: 8, left: 8, right: 8, maxWidth: 400, gap: 8 },
  panel: {
    position: 'absolute',
    top: 56,
    right: 18,
    width: 330,
    maxWidth: '90%',
    maxHeight: '85%',
    borderRadius: 16,
    backgroundColor: panelColors.background,
  },
  content: { padding: 12, gap: 12 },
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 16,
    height: 52,
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: panelColors.border,
  },
  handleLabel: { color: panelColors.text, fontSize: 10, textAlign: 'center' },
});
