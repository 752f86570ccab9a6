/** Returns `value` without trailing slashes. Throws unless it is an https:// URL. */
export function parseApiUrl(value: string | undefined): string {
  if (!value || !/^https:\/\/[^\s/]\S*$/.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, got "${value ?? ''}"`);
  }
  return value.replace(/\/+$/, '');
}
