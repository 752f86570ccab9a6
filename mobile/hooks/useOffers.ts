export function useUnreadOfferCount(): number {
  return 0;
}
