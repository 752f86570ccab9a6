import type { location as english } from '../en/location';

export const location: typeof english = {
  placeholder: 'Rue et ville',
  map: 'Carte. Touchez pour placer le repère.',
  useMyPosition: 'Utiliser ma position',
  precision: {
    exact: 'Endroit exact repéré',
    town: 'Repère au centre de la ville',
  },
  noResults: 'Aucun résultat. Ajoutez le nom de la ville ou utilisez votre position.',
  searchUnavailable:
    'La recherche d’adresse est inaccessible. Votre texte est gardé, et votre position fonctionne quand même.',
  denied: 'La localisation est désactivée pour Aplomb. Cherchez l’adresse ou autorisez-la.',
  unavailable: 'Position introuvable. Réessayez dehors ou cherchez l’adresse.',
  allow: 'Autoriser la localisation',
};
