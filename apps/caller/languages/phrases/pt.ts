import type { Phrases } from '../phrases.ts';

export const pt: Phrases = {
  name: 'Português',
  direction: 'ltr',
  document: {
    title: 'Link de chamada',
    promise: 'Sem app, sem número e sem gravação.',
    language: 'Idioma',
    cannotCall: 'Este navegador não faz chamadas',
    cannotEncrypt: 'Ele não consegue criptografar uma chamada.',
    noMicrophoneApi: 'Ele não dá acesso ao microfone a esta página.',
    noJavaScript: 'O JavaScript está desativado.',
    openInBrowser: {
      title: 'Abrir no navegador',
      hint: 'Cole o link em uma versão atual do Chrome, Safari ou Firefox.',
    },
    copyLink: 'Copiar link',
    serviceDown: {
      title: 'Algo deu errado do nosso lado',
      hint: 'Aguarde um momento e tente de novo.',
    },
    tooManyLoads: { title: 'Muitas tentativas', hint: 'Aguarde um minuto e tente de novo.' },
    notFound: {
      title: 'Página não encontrada',
      hint: 'Confira o link ou leia o código QR de novo.',
    },
    homeHint: 'Para ligar para alguém, abra o link ou leia o código QR que a pessoa enviou.',
  },
  shell: {
    call: 'Ligar',
    callAgain: 'Ligar de novo',
    cancel: 'Cancelar',
    waitingForMicrophone: 'Aguardando o microfone…',
    calling: 'Ligando…',
    callFailed: 'A chamada falhou, tente de novo',
    linkCopied: 'Link copiado',
  },
  call: {
    ringing: 'Chamando…',
    connecting: 'Conectando…',
    connected: 'Em chamada',
    reconnecting: 'Reconectando…',
    mute: 'Silenciar',
    hangUp: 'Desligar',
    tapToHear: 'Toque para ouvir',
    tryAgain: 'Tentar de novo',
    safetyCode: {
      title: 'Código de segurança',
      hint: 'Se vocês dois veem os mesmos cinco emojis, ninguém mais está ouvindo.',
    },

    callEnded: 'Chamada encerrada',
    connectionLost: 'A conexão caiu.',
    noAnswer: 'Sem resposta',
    notReachable: {
      title: 'Fora de alcance',
      hint: 'O telefone pode estar desligado ou sem internet.',
    },
    busy: { title: 'Ocupado', hint: 'A pessoa está em outra chamada.' },
    unavailable: {
      title: 'Indisponível no momento',
      hint: 'Você pode ligar mais tarde com o mesmo link.',
    },
    inactive: { title: 'Este link não está mais ativo', hint: 'Peça um novo a quem o enviou.' },
    tooManyTries: {
      one: 'Muitas tentativas. Tente de novo em # minuto.',
      other: 'Muitas tentativas. Tente de novo em # minutos.',
    },

    leaveNote: 'Deixe um recado',
    noteSent: 'Recado enviado',
    noteFailed: 'O recado não foi enviado. Toque nele de novo.',
    keepPageOpen: 'Mantenha esta página aberta: a resposta pode chegar aqui.',
    theyReplied: 'A pessoa respondeu',
    notes: {
      'at-door': 'Estou na sua porta',
      'left-parcel': 'Deixei a encomenda',
      'car-in-way': 'Seu carro está bloqueando a passagem',
      'running-late': 'Vou me atrasar',
      'will-call-again': 'Vou ligar de novo',
    },
    replies: {
      'call-me-now': 'Ligue para mim agora',
      'on-my-way': 'Estou a caminho',
      'try-later': 'Tente mais tarde',
    },

    microphoneBlocked: 'O microfone está bloqueado',
    microphoneUnanswered: {
      title: 'Permita o microfone para ligar',
      hint: 'Escolha Permitir quando o navegador perguntar.',
    },
    microphoneMissing: {
      title: 'Nenhum microfone encontrado',
      hint: 'Conecte um fone com microfone ou abra este link em um telefone.',
    },
    microphoneInUse: {
      title: 'O microfone está em uso',
      hint: 'Encerre outras chamadas e feche os apps que gravam som.',
    },
    unblockSteps: {
      iosSafari: [
        'Toque no menu da página ao lado do endereço e depois em Ajustes do Site.',
        'Em Microfone, escolha Permitir e recarregue esta página.',
      ],
      macSafari: ['No menu Safari, abra os ajustes deste site.', 'Em Microfone, escolha Permitir.'],
      android: [
        'Toque no ícone ao lado do endereço e depois em Permissões.',
        'Permita o microfone.',
      ],
      desktop: ['Clique no ícone ao lado do endereço.', 'Permita o microfone.'],
      firefox: [
        'Selecione o ícone de microfone ou de cadeado ao lado do endereço.',
        'Remova “Bloqueado” ao lado de Microfone e permita o uso.',
      ],
      inApp: [
        'Abra o menu deste app (⋯).',
        'Escolha “Abrir no navegador” e permita o microfone lá.',
      ],
      system: [
        'Abra as Configurações do aparelho, depois Privacidade e depois Microfone.',
        'Permita o uso para este navegador.',
      ],
    },
    otherBrowserHint: 'Ainda não funciona? Abra o link em outro navegador.',
  },
};
