import { Column } from '@/components/Layout';
import { useIsDarkTheme } from '@/components/useColors';
import { useServices } from '@/hooks/useRuntime';
import type { MapViewProps } from '@/lib/services/types';

/** The themed map with rounded corners. Renders nothing in a build without a map. */
export function MapFrame({
  height,
  ...mapProps
}: Omit<MapViewProps, 'isDark'> & { height: number }) {
  const { MapView } = useServices();
  const isDark = useIsDarkTheme();
  if (!MapView) return null;
  return (
    <Column height={height} position="relative" borderRadius="field" overflow="hidden">
      <MapView {...mapProps} isDark={isDark} />
    </Column>
  );
}
