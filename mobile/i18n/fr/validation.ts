import type { validation as english } from '../en/validation';

export const validation: typeof english = {
  required: 'Remplissez ce champ.',
  tooLong: 'C’est trop long. Raccourcissez le texte.',
  invalidEmail: 'Entrez une adresse courriel, comme nom@example.com.',
  invalidNumber: 'Entrez un nombre, comme 12 ou 12,50.',
  tooHigh: 'Ce nombre est trop grand.',
  negativeAmount: 'Un montant ne peut pas être négatif.',
  invalid: 'Vérifiez cette valeur.',
};
