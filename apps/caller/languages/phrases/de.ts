import type { Phrases } from '../phrases.ts';

export const de: Phrases = {
  name: 'Deutsch',
  direction: 'ltr',
  document: {
    title: 'Anruflink',
    promise: 'Keine App, keine Nummer, keine Aufzeichnung.',
    language: 'Sprache',
    cannotCall: 'Dieser Browser kann nicht anrufen',
    cannotEncrypt: 'Er kann Anrufe nicht verschlüsseln.',
    noMicrophoneApi: 'Er gibt dieser Seite keinen Zugriff aufs Mikrofon.',
    noJavaScript: 'JavaScript ist ausgeschaltet.',
    openInBrowser: {
      title: 'Im Browser öffnen',
      hint: 'Fügen Sie den Link in eine aktuelle Version von Chrome, Safari oder Firefox ein.',
    },
    copyLink: 'Link kopieren',
    serviceDown: {
      title: 'Bei uns ist etwas schiefgegangen',
      hint: 'Warten Sie kurz und versuchen Sie es erneut.',
    },
    tooManyLoads: {
      title: 'Zu viele Versuche',
      hint: 'Warten Sie eine Minute und versuchen Sie es erneut.',
    },
    notFound: {
      title: 'Seite nicht gefunden',
      hint: 'Prüfen Sie den Link oder scannen Sie den QR-Code erneut.',
    },
    homeHint:
      'Um jemanden anzurufen, öffnen Sie den Link oder scannen Sie den QR-Code, den Sie erhalten haben.',
  },
  shell: {
    call: 'Anrufen',
    callAgain: 'Erneut anrufen',
    cancel: 'Abbrechen',
    waitingForMicrophone: 'Warten auf das Mikrofon…',
    calling: 'Wird angerufen…',
    callFailed: 'Anruf fehlgeschlagen, bitte erneut versuchen',
    linkCopied: 'Link kopiert',
  },
  call: {
    ringing: 'Es klingelt…',
    connecting: 'Wird verbunden…',
    connected: 'Verbunden',
    reconnecting: 'Wird neu verbunden…',
    mute: 'Stumm',
    hangUp: 'Auflegen',
    tapToHear: 'Zum Hören tippen',
    tryAgain: 'Erneut versuchen',
    safetyCode: {
      title: 'Sicherheitscode',
      hint: 'Wenn Sie beide dieselben fünf Emojis sehen, hört niemand mit.',
    },

    callEnded: 'Anruf beendet',
    connectionLost: 'Die Verbindung wurde unterbrochen.',
    noAnswer: 'Keine Antwort',
    notReachable: {
      title: 'Nicht erreichbar',
      hint: 'Das Telefon ist vielleicht aus oder offline.',
    },
    busy: { title: 'Besetzt', hint: 'Die Person telefoniert gerade.' },
    unavailable: {
      title: 'Zurzeit nicht verfügbar',
      hint: 'Sie können später mit demselben Link anrufen.',
    },
    inactive: {
      title: 'Dieser Link ist nicht mehr aktiv',
      hint: 'Bitten Sie die Person, die ihn geteilt hat, um einen neuen.',
    },
    tooManyTries: {
      one: 'Zu viele Versuche. Versuchen Sie es in # Minute erneut.',
      other: 'Zu viele Versuche. Versuchen Sie es in # Minuten erneut.',
    },

    leaveNote: 'Nachricht hinterlassen',
    noteSent: 'Nachricht gesendet',
    noteFailed: 'Die Nachricht wurde nicht gesendet. Tippen Sie erneut darauf.',
    keepPageOpen: 'Lassen Sie die Seite offen: Hier kann eine Antwort kommen.',
    theyReplied: 'Antwort erhalten',
    notes: {
      'at-door': 'Ich stehe vor Ihrer Tür',
      'left-parcel': 'Ich habe das Paket abgelegt',
      'car-in-way': 'Ihr Auto steht im Weg',
      'running-late': 'Ich verspäte mich',
      'will-call-again': 'Ich rufe wieder an',
    },
    replies: {
      'call-me-now': 'Rufen Sie mich jetzt an',
      'on-my-way': 'Bin unterwegs',
      'try-later': 'Versuchen Sie es später',
    },

    microphoneBlocked: 'Das Mikrofon ist blockiert',
    microphoneUnanswered: {
      title: 'Erlauben Sie das Mikrofon, um anzurufen',
      hint: 'Wählen Sie „Erlauben“, wenn der Browser fragt.',
    },
    microphoneMissing: {
      title: 'Kein Mikrofon gefunden',
      hint: 'Schließen Sie ein Headset an oder öffnen Sie den Link auf einem Handy.',
    },
    microphoneInUse: {
      title: 'Das Mikrofon wird gerade verwendet',
      hint: 'Beenden Sie andere Anrufe und schließen Sie Apps, die Ton aufnehmen.',
    },
    unblockSteps: {
      iosSafari: [
        'Tippen Sie auf das Seitenmenü neben der Adresse, dann auf „Website-Einstellungen“.',
        'Stellen Sie „Mikrofon“ auf „Erlauben“ und laden Sie die Seite neu.',
      ],
      macSafari: [
        'Öffnen Sie im Safari-Menü die Einstellungen für diese Website.',
        'Stellen Sie „Mikrofon“ auf „Erlauben“.',
      ],
      android: [
        'Tippen Sie auf das Symbol neben der Adresse, dann auf „Berechtigungen“.',
        'Erlauben Sie das Mikrofon.',
      ],
      desktop: ['Klicken Sie auf das Symbol neben der Adresse.', 'Erlauben Sie das Mikrofon.'],
      firefox: [
        'Wählen Sie das Mikrofon- oder Schlosssymbol neben der Adresse.',
        'Entfernen Sie „Blockiert“ neben „Mikrofon“ und erlauben Sie es.',
      ],
      inApp: [
        'Öffnen Sie das Menü dieser App (⋯).',
        'Wählen Sie „Im Browser öffnen“ und erlauben Sie dort das Mikrofon.',
      ],
      system: [
        'Öffnen Sie die Einstellungen des Geräts, dann „Datenschutz“, dann „Mikrofon“.',
        'Erlauben Sie es für diesen Browser.',
      ],
    },
    otherBrowserHint: 'Klappt es nicht? Öffnen Sie den Link in einem anderen Browser.',
  },
};
