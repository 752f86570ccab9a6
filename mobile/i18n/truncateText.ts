const MAX_CHARACTER_COUNT = 80;

/** Shortens a user's text that shares a row's subtitle with other details. */
export function truncateText(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_CHARACTER_COUNT) return text;
  return `${characters.slice(0, MAX_CHARACTER_COUNT).join('')}…`;
}
