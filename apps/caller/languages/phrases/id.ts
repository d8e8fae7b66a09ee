import type { Phrases } from '../phrases.ts';

export const id: Phrases = {
  name: 'Indonesia',
  direction: 'ltr',
  document: {
    title: 'Tautan panggilan',
    promise: 'Tanpa aplikasi, tanpa nomor, tidak direkam.',
    language: 'Bahasa',
    cannotCall: 'Browser ini tidak bisa menelepon',
    cannotEncrypt: 'Browser ini tidak bisa mengenkripsi panggilan.',
    noMicrophoneApi: 'Browser ini tidak memberi akses mikrofon.',
    noJavaScript: 'JavaScript dinonaktifkan.',
    openInBrowser: {
      title: 'Buka di browser',
      hint: 'Tempel tautan di Chrome, Safari, atau Firefox versi terbaru.',
    },
    copyLink: 'Salin tautan',
    serviceDown: { title: 'Ada masalah di pihak kami', hint: 'Tunggu sebentar, lalu coba lagi.' },
    tooManyLoads: { title: 'Terlalu banyak percobaan', hint: 'Tunggu satu menit, lalu coba lagi.' },
    notFound: {
      title: 'Halaman tidak ditemukan',
      hint: 'Periksa tautan atau pindai ulang kode QR.',
    },
    homeHint: 'Untuk menelepon seseorang, buka tautan atau pindai kode QR darinya.',
  },
  shell: {
    call: 'Telepon',
    callAgain: 'Telepon lagi',
    cancel: 'Batal',
    waitingForMicrophone: 'Menunggu mikrofon…',
    calling: 'Memanggil…',
    callFailed: 'Panggilan gagal, coba lagi',
    linkCopied: 'Tautan disalin',
  },
  call: {
    ringing: 'Berdering…',
    connecting: 'Menghubungkan…',
    connected: 'Terhubung',
    reconnecting: 'Menghubungkan ulang…',
    mute: 'Bisukan',
    hangUp: 'Akhiri',
    tapToHear: 'Ketuk untuk mendengar',
    tryAgain: 'Coba lagi',
    safetyCode: {
      title: 'Kode keamanan',
      hint: 'Jika Anda berdua melihat lima emoji yang sama, tidak ada yang menyadap.',
    },

    callEnded: 'Panggilan berakhir',
    connectionLost: 'Koneksi terputus.',
    noAnswer: 'Tidak dijawab',
    notReachable: { title: 'Tidak dapat dihubungi', hint: 'Ponselnya mungkin mati atau offline.' },
    busy: { title: 'Sibuk', hint: 'Sedang dalam panggilan lain.' },
    unavailable: {
      title: 'Sedang tidak tersedia',
      hint: 'Anda bisa menelepon nanti dengan tautan yang sama.',
    },
    inactive: {
      title: 'Tautan ini sudah tidak aktif',
      hint: 'Minta tautan baru kepada orang yang membagikannya.',
    },
    tooManyTries: { other: 'Terlalu banyak percobaan. Coba lagi dalam # menit.' },

    leaveNote: 'Tinggalkan pesan',
    noteSent: 'Pesan terkirim',
    noteFailed: 'Pesan tidak terkirim. Ketuk lagi.',
    keepPageOpen: 'Biarkan halaman ini terbuka: balasan bisa muncul di sini.',
    theyReplied: 'Ada balasan',
    notes: {
      'at-door': 'Saya di depan pintu Anda',
      'left-parcel': 'Paket sudah saya taruh',
      'car-in-way': 'Mobil Anda menghalangi jalan',
      'running-late': 'Saya akan terlambat',
      'will-call-again': 'Saya akan menelepon lagi',
    },
    replies: {
      'call-me-now': 'Telepon saya sekarang',
      'on-my-way': 'Saya dalam perjalanan',
      'try-later': 'Coba lagi nanti',
    },

    microphoneBlocked: 'Mikrofon diblokir',
    microphoneUnanswered: {
      title: 'Izinkan mikrofon untuk menelepon',
      hint: 'Pilih Izinkan saat browser bertanya.',
    },
    microphoneMissing: {
      title: 'Mikrofon tidak ditemukan',
      hint: 'Sambungkan headset atau buka tautan ini di ponsel.',
    },
    microphoneInUse: {
      title: 'Mikrofon sedang dipakai',
      hint: 'Akhiri panggilan lain dan tutup aplikasi yang merekam suara.',
    },
    unblockSteps: {
      iosSafari: [
        'Ketuk menu halaman di samping alamat, lalu Pengaturan Situs Web.',
        'Atur Mikrofon ke Izinkan, lalu muat ulang halaman ini.',
      ],
      macSafari: ['Di menu Safari, buka pengaturan situs web ini.', 'Atur Mikrofon ke Izinkan.'],
      android: ['Ketuk ikon di samping alamat, lalu Izin.', 'Izinkan mikrofon.'],
      desktop: ['Klik ikon di samping alamat.', 'Izinkan mikrofon.'],
      firefox: [
        'Pilih ikon mikrofon atau gembok di samping alamat.',
        'Hapus “Diblokir” di samping Mikrofon, lalu izinkan.',
      ],
      inApp: [
        'Buka menu aplikasi ini (⋯).',
        'Pilih “Buka di browser”, lalu izinkan mikrofon di sana.',
      ],
      system: [
        'Buka Pengaturan perangkat, lalu Privasi, lalu Mikrofon.',
        'Izinkan untuk browser ini.',
      ],
    },
    otherBrowserHint: 'Masih gagal? Buka tautan di browser lain.',
  },
};
