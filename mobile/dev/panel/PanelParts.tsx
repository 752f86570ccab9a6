import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { themes } from '@/constants/themes';

export const panelColors = themes.dark;

interface ChipProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected = false, onPress }: ChipProps) {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.chip, isSelected && styles.selected]}>
      <Text numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

export function Section({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', padding: 10, borderRadius: 10, backgroundColor: panelColors.border },
  selected: { backgroundColor: panelColors.button },
  label: { color: panelColors.text, fontSize: 13, fontWeight: '600' },
  section: { gap: 6 },
  title: { color: panelColors.mutedText, fontSize: 13 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
