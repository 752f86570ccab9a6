import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  emailTitle: 'Connexion ou inscription',
  emailMessage:
    'Entrez votre courriel et nous vous enverrons un code. Aucun mot de passe à retenir.',
  email: 'Courriel',
  sendCode: 'Recevoir un code',
  codeTitle: 'Vérifiez vos courriels',
  codeSentTo: 'Nous avons envoyé un code à 6 chiffres à',
  codeValidity: 'Il est valide pendant 10 minutes.',
  code: 'Code à 6 chiffres',
  signIn: 'Me connecter',
  changeEmail: 'Changer de courriel',
  resend: 'Renvoyer le code',
  resendIn: 'Renvoyer dans {{time}}',
  codeSentAgain: 'Nouveau code envoyé',
  otherLanguage: 'English',
  againTitle: 'Reconnectez-vous',
  againMessage:
    'Vos heures sont en sécurité sur ce téléphone. Confirmez votre courriel pour reprendre la sauvegarde.',
  later: 'Plus tard',
  useOtherEmail: 'Utiliser un autre courriel',
  firstSyncTitle: 'Chargement de votre carnet',
  firstSyncMessage:
    'Vos chantiers et vos heures sont copiés sur ce téléphone pour servir même sans réseau.',
};
