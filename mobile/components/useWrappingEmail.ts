import { useIsLargeText } from './useIsLargeText';

const ZERO_WIDTH_SPACE = '\u200B';

/** For display only. With large text, `address` wraps before "@" or ".", not inside a word. */
export function useWrappingEmail(address: string): string {
  return useIsLargeText() ? address.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`) : address;
}
