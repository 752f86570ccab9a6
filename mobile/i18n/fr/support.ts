import type { support as english } from '../en/support';

export const support: typeof english = {
  subtitle: 'De l’aide pour utiliser l’appli',
  write: 'Écrire au soutien',
  offline: 'Vous êtes hors ligne. Les nouvelles réponses s’afficheront au retour du réseau.',
  emptyTitle: 'Besoin d’aide?',
  emptyMessage:
    'Posez une question ou signalez un problème. La réponse arrive ici et par courriel.',
  history: 'Vos messages',
  status: { open: 'Envoyé', answered: 'Réponse reçue', closed: 'Fermé' },
  draft: {
    untitled: 'Sans objet',
    notSent: 'Brouillon · pas encore envoyé',
    resume: 'Terminer mon message',
    discard: 'Supprimer le brouillon',
    discardTitle: 'Supprimer ce brouillon?',
    discardMessage: 'Votre message n’a pas été envoyé.',
  },
  form: {
    title: 'Nouveau message',
    subtitle: 'Le brouillon reste sur ce téléphone',
    subject: 'Objet',
    body: 'Message',
    bodyHint: 'Dites ce que vous avez fait, ce que vous attendiez et ce qui s’est passé.',
    replyTo: 'Nous répondons ici et à {{email}}.',
    offline:
      'Vous êtes hors ligne. Écrivez votre message maintenant et envoyez-le au retour du réseau.',
    send: 'Envoyer',
    sent: 'Message envoyé',
    failed: 'L’envoi a échoué. Votre message est enregistré sur ce téléphone.',
  },
  log: {
    attach: 'Joindre un journal de diagnostic',
    description:
      'Version de l’appli, autorisations et état de la sauvegarde. Ni position, ni notes, ni identifiants.',
    read: 'Lire le journal',
    title: 'Journal de diagnostic',
    subtitle: 'Exactement ce que le soutien reçoit',
  },
  ticket: {
    title: 'Votre message',
    you: 'Vous',
    agent: 'Soutien Aplomb',
    waiting: 'Nous avons bien reçu votre message. La réponse arrivera ici et par courriel.',
    closed: 'Cette demande est fermée. Écrivez-nous de nouveau au besoin.',
    writeAgain: 'Écrire de nouveau',
    missingTitle: 'Ce message n’est plus dans la liste',
  },
};
