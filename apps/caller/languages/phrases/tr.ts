import type { Phrases } from '../phrases.ts';

export const tr: Phrases = {
  name: 'Türkçe',
  direction: 'ltr',
  document: {
    title: 'Arama bağlantısı',
    promise: 'Uygulama yok, numara yok, kayıt yok.',
    language: 'Dil',
    cannotCall: 'Bu tarayıcı arama yapamıyor',
    cannotEncrypt: 'Aramayı şifreleyemiyor.',
    noMicrophoneApi: 'Bu sayfaya mikrofon erişimi vermiyor.',
    noJavaScript: 'JavaScript kapalı.',
    openInBrowser: {
      title: 'Tarayıcıda aç',
      hint: 'Bağlantıyı güncel bir Chrome, Safari veya Firefox’a yapıştırın.',
    },
    copyLink: 'Bağlantıyı kopyala',
    serviceDown: {
      title: 'Bizden kaynaklanan bir sorun oluştu',
      hint: 'Biraz bekleyip tekrar deneyin.',
    },
    tooManyLoads: { title: 'Çok fazla deneme', hint: 'Bir dakika bekleyip tekrar deneyin.' },
    notFound: {
      title: 'Sayfa bulunamadı',
      hint: 'Bağlantıyı kontrol edin veya QR kodunu yeniden tarayın.',
    },
    homeHint: 'Birini aramak için size verdiği bağlantıyı açın veya QR kodunu tarayın.',
  },
  shell: {
    call: 'Ara',
    callAgain: 'Tekrar ara',
    cancel: 'İptal',
    waitingForMicrophone: 'Mikrofon bekleniyor…',
    calling: 'Aranıyor…',
    callFailed: 'Arama başarısız, tekrar deneyin',
    linkCopied: 'Bağlantı kopyalandı',
  },
  call: {
    ringing: 'Çalıyor…',
    connecting: 'Bağlanıyor…',
    connected: 'Bağlandı',
    reconnecting: 'Yeniden bağlanıyor…',
    mute: 'Sessiz',
    hangUp: 'Kapat',
    tapToHear: 'Duymak için dokunun',
    tryAgain: 'Tekrar dene',
    safetyCode: {
      title: 'Güvenlik kodu',
      hint: 'İkiniz de aynı beş emojiyi görüyorsanız sizi kimse dinlemiyor.',
    },

    callEnded: 'Arama sona erdi',
    connectionLost: 'Bağlantı koptu.',
    noAnswer: 'Cevap yok',
    notReachable: { title: 'Ulaşılamıyor', hint: 'Telefonu kapalı veya çevrimdışı olabilir.' },
    busy: { title: 'Meşgul', hint: 'Başka bir görüşmede.' },
    unavailable: {
      title: 'Şu anda müsait değil',
      hint: 'Aynı bağlantıyla daha sonra arayabilirsiniz.',
    },
    inactive: {
      title: 'Bu bağlantı artık etkin değil',
      hint: 'Paylaşan kişiden yenisini isteyin.',
    },
    tooManyTries: {
      one: 'Çok fazla deneme. # dakika sonra tekrar deneyin.',
      other: 'Çok fazla deneme. # dakika sonra tekrar deneyin.',
    },

    leaveNote: 'Not bırakın',
    noteSent: 'Not gönderildi',
    noteFailed: 'Not gönderilemedi. Tekrar dokunun.',
    keepPageOpen: 'Bu sayfayı açık tutun: yanıt buraya gelebilir.',
    theyReplied: 'Yanıt geldi',
    notes: {
      'at-door': 'Kapınızdayım',
      'left-parcel': 'Paketi bıraktım',
      'car-in-way': 'Aracınız yolu kapatıyor',
      'running-late': 'Gecikeceğim',
      'will-call-again': 'Tekrar arayacağım',
    },
    replies: {
      'call-me-now': 'Beni şimdi arayın',
      'on-my-way': 'Yoldayım',
      'try-later': 'Daha sonra deneyin',
    },

    microphoneBlocked: 'Mikrofon engellendi',
    microphoneUnanswered: {
      title: 'Aramak için mikrofona izin verin',
      hint: 'Tarayıcı sorduğunda İzin Ver’i seçin.',
    },
    microphoneMissing: {
      title: 'Mikrofon bulunamadı',
      hint: 'Bir kulaklık takın veya bu bağlantıyı telefonda açın.',
    },
    microphoneInUse: {
      title: 'Mikrofon kullanımda',
      hint: 'Diğer aramaları bitirin ve ses kaydeden uygulamaları kapatın.',
    },
    unblockSteps: {
      iosSafari: [
        'Adresin yanındaki sayfa menüsüne, ardından Web Sitesi Ayarları’na dokunun.',
        'Mikrofon için İzin Ver’i seçip bu sayfayı yenileyin.',
      ],
      macSafari: [
        'Safari menüsünden bu web sitesinin ayarlarını açın.',
        'Mikrofon için İzin Ver’i seçin.',
      ],
      android: ['Adresin yanındaki simgeye, ardından İzinler’e dokunun.', 'Mikrofona izin verin.'],
      desktop: ['Adresin yanındaki simgeye tıklayın.', 'Mikrofona izin verin.'],
      firefox: [
        'Adresin yanındaki mikrofon veya kilit simgesini seçin.',
        'Mikrofonun yanındaki “Engellendi” ayarını kaldırıp izin verin.',
      ],
      inApp: [
        'Bu uygulamanın menüsünü (⋯) açın.',
        '“Tarayıcıda aç” seçeneğini seçip orada mikrofona izin verin.',
      ],
      system: [
        'Cihazınızda Ayarlar’ı, Gizlilik’i, ardından Mikrofon’u açın.',
        'Bu tarayıcıya izin verin.',
      ],
    },
    otherBrowserHint: 'Hâlâ olmuyor mu? Bağlantıyı başka bir tarayıcıda açın.',
  },
};
