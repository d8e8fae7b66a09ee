import type { Phrases } from '../phrases.ts';

export const it: Phrases = {
  name: 'Italiano',
  direction: 'ltr',
  document: {
    title: 'Link di chiamata',
    promise: 'Niente app, niente numero, niente registrazioni.',
    language: 'Lingua',
    cannotCall: 'Questo browser non può chiamare',
    cannotEncrypt: 'Non può cifrare una chiamata.',
    noMicrophoneApi: 'Non dà a questa pagina l’accesso al microfono.',
    noJavaScript: 'JavaScript è disattivato.',
    openInBrowser: {
      title: 'Apri nel browser',
      hint: 'Incolla il link in una versione aggiornata di Chrome, Safari o Firefox.',
    },
    copyLink: 'Copia link',
    serviceDown: {
      title: 'Si è verificato un problema da parte nostra',
      hint: 'Attendi un momento e riprova.',
    },
    tooManyLoads: { title: 'Troppi tentativi', hint: 'Attendi un minuto e riprova.' },
    notFound: {
      title: 'Pagina non trovata',
      hint: 'Controlla il link o inquadra di nuovo il codice QR.',
    },
    homeHint: 'Per chiamare qualcuno, apri il link o inquadra il codice QR che ti ha dato.',
  },
  shell: {
    call: 'Chiama',
    callAgain: 'Richiama',
    cancel: 'Annulla',
    waitingForMicrophone: 'In attesa del microfono…',
    calling: 'Chiamata in corso…',
    callFailed: 'Chiamata non riuscita, riprova',
    linkCopied: 'Link copiato',
  },
  call: {
    ringing: 'Sta squillando…',
    connecting: 'Connessione…',
    connected: 'In linea',
    reconnecting: 'Riconnessione…',
    mute: 'Muto',
    hangUp: 'Riaggancia',
    tapToHear: 'Tocca per ascoltare',
    tryAgain: 'Riprova',
    safetyCode: {
      title: 'Codice di sicurezza',
      hint: 'Se vedete entrambi le stesse cinque emoji, nessun altro sta ascoltando.',
    },

    callEnded: 'Chiamata terminata',
    connectionLost: 'La connessione si è interrotta.',
    noAnswer: 'Nessuna risposta',
    notReachable: {
      title: 'Non raggiungibile',
      hint: 'Il suo telefono potrebbe essere spento o offline.',
    },
    busy: { title: 'Occupato', hint: 'È in un’altra chiamata.' },
    unavailable: {
      title: 'Al momento non disponibile',
      hint: 'Puoi chiamare più tardi con lo stesso link.',
    },
    inactive: {
      title: 'Questo link non è più attivo',
      hint: 'Chiedine uno nuovo a chi lo ha condiviso.',
    },
    tooManyTries: {
      one: 'Troppi tentativi. Riprova tra # minuto.',
      other: 'Troppi tentativi. Riprova tra # minuti.',
    },

    leaveNote: 'Lascia un messaggio',
    noteSent: 'Messaggio inviato',
    noteFailed: 'Il messaggio non è stato inviato. Toccalo di nuovo.',
    keepPageOpen: 'Tieni aperta questa pagina: potrebbe risponderti qui.',
    theyReplied: 'Ti ha risposto',
    notes: {
      'at-door': 'Sono alla tua porta',
      'left-parcel': 'Ho lasciato il pacco',
      'car-in-way': 'La tua auto blocca il passaggio',
      'running-late': 'Sono in ritardo',
      'will-call-again': 'Richiamerò',
    },
    replies: {
      'call-me-now': 'Chiamami ora',
      'on-my-way': 'Sto arrivando',
      'try-later': 'Riprova più tardi',
    },

    microphoneBlocked: 'Il microfono è bloccato',
    microphoneUnanswered: {
      title: 'Consenti il microfono per chiamare',
      hint: 'Scegli Consenti quando il browser lo chiede.',
    },
    microphoneMissing: {
      title: 'Nessun microfono trovato',
      hint: 'Collega degli auricolari o apri questo link su un telefono.',
    },
    microphoneInUse: {
      title: 'Il microfono è in uso',
      hint: 'Termina le altre chiamate e chiudi le app che registrano audio.',
    },
    unblockSteps: {
      iosSafari: [
        'Tocca il menu della pagina accanto all’indirizzo, poi Impostazioni sito web.',
        'Imposta Microfono su Consenti e ricarica questa pagina.',
      ],
      macSafari: [
        'Nel menu Safari, apri le impostazioni di questo sito web.',
        'Imposta Microfono su Consenti.',
      ],
      android: [
        'Tocca l’icona accanto all’indirizzo, poi Autorizzazioni.',
        'Consenti il microfono.',
      ],
      desktop: ['Fai clic sull’icona accanto all’indirizzo.', 'Consenti il microfono.'],
      firefox: [
        'Seleziona l’icona del microfono o del lucchetto accanto all’indirizzo.',
        'Rimuovi “Bloccato” accanto a Microfono, poi consentilo.',
      ],
      inApp: [
        'Apri il menu di questa app (⋯).',
        'Scegli “Apri nel browser” e consenti lì il microfono.',
      ],
      system: [
        'Apri le Impostazioni del dispositivo, poi Privacy, poi Microfono.',
        'Consentilo per questo browser.',
      ],
    },
    otherBrowserHint: 'Ancora non funziona? Apri il link in un altro browser.',
  },
};
