import type { Phrases } from '../phrases.ts';

export const fr: Phrases = {
  name: 'Français',
  direction: 'ltr',
  document: {
    title: 'Lien d’appel',
    promise: 'Sans appli, sans numéro, sans enregistrement.',
    language: 'Langue',
    cannotCall: 'Ce navigateur ne peut pas appeler',
    cannotEncrypt: 'Il ne peut pas chiffrer un appel.',
    noMicrophoneApi: 'Il ne donne pas accès au micro à cette page.',
    noJavaScript: 'JavaScript est désactivé.',
    openInBrowser: {
      title: 'Ouvrir dans le navigateur',
      hint: 'Collez le lien dans une version récente de Chrome, Safari ou Firefox.',
    },
    copyLink: 'Copier le lien',
    serviceDown: {
      title: 'Un problème est survenu de notre côté',
      hint: 'Patientez un instant, puis réessayez.',
    },
    tooManyLoads: { title: 'Trop de tentatives', hint: 'Patientez une minute, puis réessayez.' },
    notFound: {
      title: 'Page introuvable',
      hint: 'Vérifiez le lien ou scannez à nouveau le code QR.',
    },
    homeHint: 'Pour appeler quelqu’un, ouvrez le lien ou scannez le code QR qu’on vous a donné.',
  },
  shell: {
    call: 'Appeler',
    callAgain: 'Rappeler',
    cancel: 'Annuler',
    waitingForMicrophone: 'En attente du micro…',
    calling: 'Appel en cours…',
    callFailed: 'Échec de l’appel, réessayez',
    linkCopied: 'Lien copié',
  },
  call: {
    ringing: 'Ça sonne…',
    connecting: 'Connexion…',
    connected: 'En ligne',
    reconnecting: 'Reconnexion…',
    mute: 'Couper le micro',
    hangUp: 'Raccrocher',
    tapToHear: 'Touchez pour entendre',
    tryAgain: 'Réessayer',
    safetyCode: {
      title: 'Code de sécurité',
      hint: 'Si vous voyez tous les deux les cinq mêmes emojis, personne d’autre n’écoute.',
    },

    callEnded: 'Appel terminé',
    connectionLost: 'La connexion a été perdue.',
    noAnswer: 'Pas de réponse',
    notReachable: {
      title: 'Injoignable',
      hint: 'Son téléphone est peut-être éteint ou hors ligne.',
    },
    busy: { title: 'Occupé', hint: 'Cette personne est déjà en ligne.' },
    unavailable: {
      title: 'Indisponible pour le moment',
      hint: 'Vous pourrez rappeler plus tard avec le même lien.',
    },
    inactive: {
      title: 'Ce lien n’est plus actif',
      hint: 'Demandez-en un nouveau à la personne qui l’a partagé.',
    },
    tooManyTries: {
      one: 'Trop de tentatives. Réessayez dans # minute.',
      other: 'Trop de tentatives. Réessayez dans # minutes.',
    },

    leaveNote: 'Laisser un mot',
    noteSent: 'Mot envoyé',
    noteFailed: 'Le mot n’a pas été envoyé. Touchez-le à nouveau.',
    keepPageOpen: 'Gardez cette page ouverte\u00A0: une réponse peut arriver ici.',
    theyReplied: 'On vous a répondu',
    notes: {
      'at-door': 'Je suis devant votre porte',
      'left-parcel': 'J’ai déposé le colis',
      'car-in-way': 'Votre voiture gêne',
      'running-late': 'Je suis en retard',
      'will-call-again': 'Je rappellerai',
    },
    replies: {
      'call-me-now': 'Appelez-moi maintenant',
      'on-my-way': 'J’arrive',
      'try-later': 'Réessayez plus tard',
    },

    microphoneBlocked: 'Le micro est bloqué',
    microphoneUnanswered: {
      title: 'Autorisez le micro pour appeler',
      hint: 'Choisissez Autoriser quand le navigateur le demande.',
    },
    microphoneMissing: {
      title: 'Aucun micro détecté',
      hint: 'Branchez un casque ou ouvrez ce lien sur un téléphone.',
    },
    microphoneInUse: {
      title: 'Le micro est déjà utilisé',
      hint: 'Terminez les autres appels et fermez les applis qui enregistrent le son.',
    },
    unblockSteps: {
      iosSafari: [
        'Touchez le menu de la page à côté de l’adresse, puis Réglages du site web.',
        'Réglez Micro sur Autoriser, puis rechargez cette page.',
      ],
      macSafari: [
        'Dans le menu Safari, ouvrez les réglages de ce site web.',
        'Réglez Micro sur Autoriser.',
      ],
      android: ['Touchez l’icône à côté de l’adresse, puis Autorisations.', 'Autorisez le micro.'],
      desktop: ['Cliquez sur l’icône à côté de l’adresse.', 'Autorisez le micro.'],
      firefox: [
        'Sélectionnez l’icône du micro ou du cadenas à côté de l’adresse.',
        'Retirez «\u00A0Bloqué\u00A0» à côté de Microphone, puis autorisez-le.',
      ],
      inApp: [
        'Ouvrez le menu de cette appli (⋯).',
        'Choisissez «\u00A0Ouvrir dans le navigateur\u00A0» et autorisez-y le micro.',
      ],
      system: [
        'Ouvrez les Réglages de l’appareil, puis Confidentialité, puis Micro.',
        'Autorisez-le pour ce navigateur.',
      ],
    },
    otherBrowserHint: 'Toujours rien\u00A0? Ouvrez le lien dans un autre navigateur.',
  },
};
