import type { Phrases } from '../phrases.ts';

export const pl: Phrases = {
  name: 'Polski',
  direction: 'ltr',
  document: {
    title: 'Link do rozmowy',
    promise: 'Bez aplikacji, bez numeru, bez nagrywania.',
    language: 'Język',
    cannotCall: 'Ta przeglądarka nie obsługuje połączeń',
    cannotEncrypt: 'Nie potrafi zaszyfrować rozmowy.',
    noMicrophoneApi: 'Nie udostępnia tej stronie mikrofonu.',
    noJavaScript: 'JavaScript jest wyłączony.',
    openInBrowser: {
      title: 'Otwórz w przeglądarce',
      hint: 'Wklej link do aktualnej wersji Chrome, Safari lub Firefoksa.',
    },
    copyLink: 'Kopiuj link',
    serviceDown: {
      title: 'Coś poszło nie tak po naszej stronie',
      hint: 'Poczekaj chwilę i spróbuj ponownie.',
    },
    tooManyLoads: { title: 'Zbyt wiele prób', hint: 'Poczekaj minutę i spróbuj ponownie.' },
    notFound: {
      title: 'Nie znaleziono strony',
      hint: 'Sprawdź link lub ponownie zeskanuj kod QR.',
    },
    homeHint: 'Aby do kogoś zadzwonić, otwórz link lub zeskanuj kod QR od tej osoby.',
  },
  shell: {
    call: 'Zadzwoń',
    callAgain: 'Zadzwoń ponownie',
    cancel: 'Anuluj',
    waitingForMicrophone: 'Oczekiwanie na mikrofon…',
    calling: 'Wybieranie…',
    callFailed: 'Połączenie nieudane, spróbuj ponownie',
    linkCopied: 'Link skopiowany',
  },
  call: {
    ringing: 'Dzwoni…',
    connecting: 'Łączenie…',
    connected: 'Połączono',
    reconnecting: 'Ponowne łączenie…',
    mute: 'Wycisz',
    hangUp: 'Rozłącz',
    tapToHear: 'Dotknij, aby usłyszeć',
    tryAgain: 'Spróbuj ponownie',
    safetyCode: {
      title: 'Kod bezpieczeństwa',
      hint: 'Jeśli widzicie te same pięć emoji, nikt nie podsłuchuje.',
    },

    callEnded: 'Rozmowa zakończona',
    connectionLost: 'Utracono połączenie.',
    noAnswer: 'Brak odpowiedzi',
    notReachable: {
      title: 'Poza zasięgiem',
      hint: 'Telefon może być wyłączony lub bez internetu.',
    },
    busy: { title: 'Zajęte', hint: 'Ta osoba prowadzi inną rozmowę.' },
    unavailable: {
      title: 'Ta osoba jest teraz niedostępna',
      hint: 'Możesz zadzwonić później z tego samego linku.',
    },
    inactive: {
      title: 'Ten link nie jest już aktywny',
      hint: 'Poproś o nowy osobę, która go udostępniła.',
    },
    tooManyTries: {
      one: 'Zbyt wiele prób. Spróbuj ponownie za # minutę.',
      few: 'Zbyt wiele prób. Spróbuj ponownie za # minuty.',
      many: 'Zbyt wiele prób. Spróbuj ponownie za # minut.',
      other: 'Zbyt wiele prób. Spróbuj ponownie za # minuty.',
    },

    leaveNote: 'Zostaw wiadomość',
    noteSent: 'Wiadomość wysłana',
    noteFailed: 'Nie wysłano wiadomości. Dotknij jej ponownie.',
    keepPageOpen: 'Nie zamykaj tej strony: tu może pojawić się odpowiedź.',
    theyReplied: 'Odpowiedź',
    notes: {
      'at-door': 'Jestem pod drzwiami',
      'left-parcel': 'Paczka zostawiona',
      'car-in-way': 'Twoje auto blokuje przejazd',
      'running-late': 'Spóźnię się',
      'will-call-again': 'Zadzwonię ponownie',
    },
    replies: {
      'call-me-now': 'Zadzwoń teraz',
      'on-my-way': 'Jestem w drodze',
      'try-later': 'Spróbuj później',
    },

    microphoneBlocked: 'Mikrofon jest zablokowany',
    microphoneUnanswered: {
      title: 'Zezwól na mikrofon, aby zadzwonić',
      hint: 'Wybierz Zezwól, gdy przeglądarka zapyta.',
    },
    microphoneMissing: {
      title: 'Nie znaleziono mikrofonu',
      hint: 'Podłącz zestaw słuchawkowy lub otwórz ten link w telefonie.',
    },
    microphoneInUse: {
      title: 'Mikrofon jest w użyciu',
      hint: 'Zakończ inne rozmowy i zamknij aplikacje nagrywające dźwięk.',
    },
    unblockSteps: {
      iosSafari: [
        'Dotknij menu strony obok adresu, a potem Ustawienia witryny.',
        'Ustaw Mikrofon na Pozwalaj i odśwież tę stronę.',
      ],
      macSafari: ['W menu Safari otwórz ustawienia tej witryny.', 'Ustaw Mikrofon na Pozwalaj.'],
      android: ['Dotknij ikony obok adresu, a potem Uprawnienia.', 'Zezwól na mikrofon.'],
      desktop: ['Kliknij ikonę obok adresu.', 'Zezwól na mikrofon.'],
      firefox: [
        'Wybierz ikonę mikrofonu lub kłódki obok adresu.',
        'Usuń „Zablokowane” przy mikrofonie i zezwól na niego.',
      ],
      inApp: [
        'Otwórz menu tej aplikacji (⋯).',
        'Wybierz „Otwórz w przeglądarce” i tam zezwól na mikrofon.',
      ],
      system: [
        'Otwórz Ustawienia urządzenia, potem Prywatność, potem Mikrofon.',
        'Zezwól na dostęp tej przeglądarce.',
      ],
    },
    otherBrowserHint: 'Nadal nie działa? Otwórz link w innej przeglądarce.',
  },
};
