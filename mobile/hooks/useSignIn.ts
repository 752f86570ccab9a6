import { useMutation } from '@tanstack/react-query';

import { usePreferences } from './usePreferences';
import { useRuntime } from './useRuntime';

export function useCodeRequest() {
  const { session } = useRuntime();
  const { locale } = usePreferences();
  return useMutation({ mutationFn: (email: string) => session.requestCode(email, locale) });
}

export function useCodeVerification(email: string) {
  const { session } = useRuntime();
  return useMutation({ mutationFn: (code: string) => session.verifyCode(email, code) });
}
