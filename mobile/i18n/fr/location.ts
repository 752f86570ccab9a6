import type { location as english } from '../en/location';

export const location: typeof english = {
  placeholder: 'Rue et ville',
  map: 'Carte. Touchez pour placer le repère.',
  useMyPosition: 'Utiliser ma position',
  precision: {
    exact: 'Repère à l’endroit exact',
    town: 'Repère au centre de la ville',
  },
  noResults: 'Aucun résultat. Ajoutez le nom de la ville ou utilisez votre position.',
  searchUnavailable:
    'La recherche d’adresse est inaccessible. Votre texte est conservé, et vous pouvez utiliser votre position.',
  denied: 'La localisation est désactivée pour Aplomb. Autorisez-la ou cherchez l’adresse.',
  unavailable: 'Position introuvable. Réessayez dehors ou cherchez l’adresse.',
  allow: 'Autoriser la localisation',
};
