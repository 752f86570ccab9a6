export function AutomaticEntriesCard() {
  return null;
}
