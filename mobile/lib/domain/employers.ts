import { splitNormalizedWords } from './text';

const LEGAL_SUFFIXES = new Set(['inc', 'ltee', 'ltd']);

/** Equal for names that differ only in case, accents, spacing, punctuation or a legal suffix. */
export function getEmployerKey(name: string): string {
  const words = splitNormalizedWords(name);
  if (words.length > 1 && LEGAL_SUFFIXES.has(words.at(-1) ?? '')) words.pop();
  // A name made only of symbols is its own key.
  return words.join('') || name.trim();
}
