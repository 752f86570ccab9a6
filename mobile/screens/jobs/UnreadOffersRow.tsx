export function UnreadOffersRow() {
  return null;
}
