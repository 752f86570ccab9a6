/** Lower-case words without accents or punctuation. */
export function splitNormalizedWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** True if `text` contains every word of `query`, ignoring case, accents and punctuation. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = splitNormalizedWords(text).join('');
  return splitNormalizedWords(query).every((word) => normalizedText.includes(word));
}
