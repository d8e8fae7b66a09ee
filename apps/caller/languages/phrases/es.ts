import type { Phrases } from '../phrases.ts';

export const es: Phrases = {
  name: 'Español',
  direction: 'ltr',
  document: {
    title: 'Enlace de llamada',
    promise: 'Sin app, sin número y sin grabación.',
    language: 'Idioma',
    cannotCall: 'Este navegador no puede llamar',
    cannotEncrypt: 'No puede cifrar una llamada.',
    noMicrophoneApi: 'No da acceso al micrófono a esta página.',
    noJavaScript: 'JavaScript está desactivado.',
    openInBrowser: {
      title: 'Abrir en el navegador',
      hint: 'Pega el enlace en una versión actual de Chrome, Safari o Firefox.',
    },
    copyLink: 'Copiar enlace',
    serviceDown: {
      title: 'Algo ha fallado por nuestra parte',
      hint: 'Espera un momento y vuelve a intentarlo.',
    },
    tooManyLoads: { title: 'Demasiados intentos', hint: 'Espera un minuto y vuelve a intentarlo.' },
    notFound: {
      title: 'Página no encontrada',
      hint: 'Revisa el enlace o vuelve a escanear el código QR.',
    },
    homeHint: 'Para llamar a alguien, abre el enlace o escanea el código QR que te dio.',
  },
  shell: {
    call: 'Llamar',
    callAgain: 'Volver a llamar',
    cancel: 'Cancelar',
    waitingForMicrophone: 'Esperando el micrófono…',
    calling: 'Llamando…',
    callFailed: 'La llamada falló, inténtalo de nuevo',
    linkCopied: 'Enlace copiado',
  },
  call: {
    ringing: 'Sonando…',
    connecting: 'Conectando…',
    connected: 'En llamada',
    reconnecting: 'Reconectando…',
    mute: 'Silenciar',
    hangUp: 'Colgar',
    tapToHear: 'Toca para escuchar',
    tryAgain: 'Reintentar',
    safetyCode: {
      title: 'Código de seguridad',
      hint: 'Si ambos ven los mismos cinco emojis, nadie más está escuchando.',
    },

    callEnded: 'Llamada finalizada',
    connectionLost: 'Se perdió la conexión.',
    noAnswer: 'Sin respuesta',
    notReachable: {
      title: 'No se puede contactar',
      hint: 'Puede que su teléfono esté apagado o sin conexión.',
    },
    busy: { title: 'Ocupado', hint: 'Está en otra llamada.' },
    unavailable: {
      title: 'No disponible en este momento',
      hint: 'Puedes llamar más tarde con el mismo enlace.',
    },
    inactive: {
      title: 'Este enlace ya no está activo',
      hint: 'Pide uno nuevo a quien te lo envió.',
    },
    tooManyTries: {
      one: 'Demasiados intentos. Vuelve a intentarlo en # minuto.',
      other: 'Demasiados intentos. Vuelve a intentarlo en # minutos.',
    },

    leaveNote: 'Deja una nota',
    noteSent: 'Nota enviada',
    noteFailed: 'La nota no se envió. Tócala de nuevo.',
    keepPageOpen: 'Deja esta página abierta: puede responderte aquí.',
    theyReplied: 'Te respondió',
    notes: {
      'at-door': 'Estoy en tu puerta',
      'left-parcel': 'Dejé el paquete',
      'car-in-way': 'Tu vehículo bloquea el paso',
      'running-late': 'Voy con retraso',
      'will-call-again': 'Volveré a llamar',
    },
    replies: {
      'call-me-now': 'Llámame ahora',
      'on-my-way': 'Voy en camino',
      'try-later': 'Inténtalo más tarde',
    },

    microphoneBlocked: 'El micrófono está bloqueado',
    microphoneUnanswered: {
      title: 'Permite el micrófono para llamar',
      hint: 'Elige Permitir cuando el navegador lo pregunte.',
    },
    microphoneMissing: {
      title: 'No se encontró ningún micrófono',
      hint: 'Conecta unos auriculares o abre este enlace en un teléfono.',
    },
    microphoneInUse: {
      title: 'El micrófono está en uso',
      hint: 'Termina otras llamadas y cierra las apps que graban sonido.',
    },
    unblockSteps: {
      iosSafari: [
        'Toca el menú de página junto a la dirección y luego Ajustes del sitio web.',
        'En Micrófono, elige Permitir y recarga esta página.',
      ],
      macSafari: [
        'En el menú Safari, abre los ajustes de este sitio web.',
        'En Micrófono, elige Permitir.',
      ],
      android: ['Toca el icono junto a la dirección y luego Permisos.', 'Permite el micrófono.'],
      desktop: ['Haz clic en el icono junto a la dirección.', 'Permite el micrófono.'],
      firefox: [
        'Selecciona el icono del micrófono o del candado junto a la dirección.',
        'Quita «Bloqueado» junto a Micrófono y permítelo.',
      ],
      inApp: [
        'Abre el menú de esta app (⋯).',
        'Elige «Abrir en el navegador» y permite allí el micrófono.',
      ],
      system: [
        'Abre los Ajustes del dispositivo, luego Privacidad y luego Micrófono.',
        'Permítelo para este navegador.',
      ],
    },
    otherBrowserHint: '¿Sigue sin funcionar? Abre el enlace en otro navegador.',
  },
};
