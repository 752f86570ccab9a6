import { BrandScreen } from '@/components/BrandScreen';

export function FirstSyncScreen() {
  return <BrandScreen />;
}
