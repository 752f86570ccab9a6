import { BrandScreen } from '@/components/BrandScreen';

export function SignInScreen() {
  return <BrandScreen />;
}
