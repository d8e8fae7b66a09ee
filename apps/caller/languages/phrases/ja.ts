import type { Phrases } from '../phrases.ts';

export const ja: Phrases = {
  name: '日本語',
  direction: 'ltr',
  document: {
    title: '通話リンク',
    promise: 'アプリ不要、番号不要、録音なし。',
    language: '言語',
    cannotCall: 'このブラウザでは通話できません',
    cannotEncrypt: '通話を暗号化できません。',
    noMicrophoneApi: 'このページでマイクを使えません。',
    noJavaScript: 'JavaScript がオフになっています。',
    openInBrowser: {
      title: 'ブラウザで開く',
      hint: '最新の Chrome、Safari、Firefox のいずれかにリンクを貼り付けてください。',
    },
    copyLink: 'リンクをコピー',
    serviceDown: {
      title: 'サービスに問題が発生しました',
      hint: '少し待ってから、もう一度お試しください。',
    },
    tooManyLoads: {
      title: '試行回数が多すぎます',
      hint: '1分待ってから、もう一度お試しください。',
    },
    notFound: {
      title: 'ページが見つかりません',
      hint: 'リンクを確認するか、QRコードをもう一度読み取ってください。',
    },
    homeHint: '電話をかけるには、相手から受け取ったリンクを開くか、QRコードを読み取ってください。',
  },
  shell: {
    call: '発信',
    callAgain: 'かけ直す',
    cancel: 'キャンセル',
    waitingForMicrophone: 'マイクを待っています…',
    calling: '発信中…',
    callFailed: '通話に失敗しました。もう一度お試しください',
    linkCopied: 'リンクをコピーしました',
  },
  call: {
    ringing: '呼び出し中…',
    connecting: '接続中…',
    connected: '通話中',
    reconnecting: '再接続中…',
    mute: '消音',
    hangUp: '終了',
    tapToHear: 'タップして聞く',
    tryAgain: '再試行',
    safetyCode: {
      title: '安全コード',
      hint: 'お互いに同じ5つの絵文字が見えていれば、盗聴されていません。',
    },

    callEnded: '通話が終了しました',
    connectionLost: '接続が切れました。',
    noAnswer: '応答がありません',
    notReachable: {
      title: 'つながりません',
      hint: '相手の電話は電源オフかオフラインの可能性があります。',
    },
    busy: { title: '話し中', hint: '相手は別の通話中です。' },
    unavailable: { title: '現在応答できません', hint: 'あとで同じリンクからかけられます。' },
    inactive: {
      title: 'このリンクは無効になりました',
      hint: '共有した人に新しいリンクをもらってください。',
    },
    tooManyTries: { other: '試行回数が多すぎます。#分後にもう一度お試しください。' },

    leaveNote: '伝言を残す',
    noteSent: '伝言を送りました',
    noteFailed: '伝言を送れませんでした。もう一度タップしてください。',
    keepPageOpen: '返信が届くことがあります。このページを開いたままにしてください。',
    theyReplied: '返信が届きました',
    notes: {
      'at-door': '玄関前にいます',
      'left-parcel': '荷物を置きました',
      'car-in-way': 'お車が通行の妨げになっています',
      'running-late': '遅れます',
      'will-call-again': 'またかけ直します',
    },
    replies: {
      'call-me-now': '今すぐ電話してください',
      'on-my-way': '今向かっています',
      'try-later': 'あとでかけ直してください',
    },

    microphoneBlocked: 'マイクがブロックされています',
    microphoneUnanswered: {
      title: 'マイクを許可してください',
      hint: 'ブラウザの確認で「許可」を選んでください。',
    },
    microphoneMissing: {
      title: 'マイクが見つかりません',
      hint: 'ヘッドセットをつなぐか、スマートフォンでこのリンクを開いてください。',
    },
    microphoneInUse: {
      title: 'マイクは使用中です',
      hint: 'ほかの通話を終了し、録音中のアプリを閉じてください。',
    },
    unblockSteps: {
      iosSafari: [
        'アドレス横のページメニューから「Webサイトの設定」をタップします。',
        '「マイク」を「許可」にして、ページを再読み込みします。',
      ],
      macSafari: [
        'Safari メニューでこのWebサイトの設定を開きます。',
        '「マイク」を「許可」にします。',
      ],
      android: ['アドレス横のアイコンから「権限」をタップします。', 'マイクを許可します。'],
      desktop: ['アドレス横のアイコンをクリックします。', 'マイクを許可します。'],
      firefox: [
        'アドレス横のマイクまたは鍵のアイコンを選びます。',
        'マイクの「ブロック」を解除して、許可します。',
      ],
      inApp: [
        'このアプリのメニュー（⋯）を開きます。',
        '「ブラウザで開く」を選び、そこでマイクを許可します。',
      ],
      system: [
        '端末の「設定」で「プライバシー」、「マイク」の順に開きます。',
        'このブラウザに許可します。',
      ],
    },
    otherBrowserHint: '解決しない場合は、別のブラウザでリンクを開いてください。',
  },
};
