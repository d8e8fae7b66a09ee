import type { Phrases } from '../phrases.ts';

export const ko: Phrases = {
  name: '한국어',
  direction: 'ltr',
  document: {
    title: '통화 링크',
    promise: '앱도 번호도 필요 없고, 녹음되지 않습니다.',
    language: '언어',
    cannotCall: '이 브라우저에서는 통화할 수 없습니다',
    cannotEncrypt: '통화를 암호화할 수 없습니다.',
    noMicrophoneApi: '이 페이지에서 마이크를 쓸 수 없습니다.',
    noJavaScript: 'JavaScript가 꺼져 있습니다.',
    openInBrowser: {
      title: '브라우저에서 열기',
      hint: '최신 Chrome, Safari 또는 Firefox에 링크를 붙여 넣으세요.',
    },
    copyLink: '링크 복사',
    serviceDown: { title: '서비스에 문제가 생겼습니다', hint: '잠시 후 다시 시도하세요.' },
    tooManyLoads: { title: '시도 횟수가 너무 많습니다', hint: '1분 후 다시 시도하세요.' },
    notFound: {
      title: '페이지를 찾을 수 없습니다',
      hint: '링크를 확인하거나 QR 코드를 다시 스캔하세요.',
    },
    homeHint: '전화를 걸려면 상대방이 준 링크를 열거나 QR 코드를 스캔하세요.',
  },
  shell: {
    call: '전화 걸기',
    callAgain: '다시 걸기',
    cancel: '취소',
    waitingForMicrophone: '마이크를 기다리는 중…',
    calling: '전화 거는 중…',
    callFailed: '통화에 실패했습니다. 다시 시도하세요',
    linkCopied: '링크를 복사했습니다',
  },
  call: {
    ringing: '벨이 울리는 중…',
    connecting: '연결 중…',
    connected: '연결됨',
    reconnecting: '다시 연결 중…',
    mute: '음소거',
    hangUp: '끊기',
    tapToHear: '탭하여 듣기',
    tryAgain: '다시 시도',
    safetyCode: {
      title: '안전 코드',
      hint: '두 사람에게 같은 이모지 5개가 보이면 아무도 엿듣고 있지 않습니다.',
    },

    callEnded: '통화 종료',
    connectionLost: '연결이 끊어졌습니다.',
    noAnswer: '응답 없음',
    notReachable: {
      title: '연결할 수 없음',
      hint: '상대방의 전화가 꺼져 있거나 오프라인일 수 있습니다.',
    },
    busy: { title: '통화 중', hint: '상대방이 다른 통화를 하고 있습니다.' },
    unavailable: {
      title: '지금은 받을 수 없습니다',
      hint: '나중에 같은 링크로 전화할 수 있습니다.',
    },
    inactive: {
      title: '이 링크는 더 이상 사용할 수 없습니다',
      hint: '공유한 사람에게 새 링크를 요청하세요.',
    },
    tooManyTries: { other: '시도 횟수가 너무 많습니다. #분 후에 다시 시도하세요.' },

    leaveNote: '메모 남기기',
    noteSent: '메모를 보냈습니다',
    noteFailed: '메모를 보내지 못했습니다. 다시 탭하세요.',
    keepPageOpen: '이 페이지를 열어 두세요. 여기로 답장이 올 수 있습니다.',
    theyReplied: '답장이 왔습니다',
    notes: {
      'at-door': '문 앞에 와 있어요',
      'left-parcel': '택배를 두고 갑니다',
      'car-in-way': '차가 길을 막고 있어요',
      'running-late': '조금 늦어요',
      'will-call-again': '다시 전화할게요',
    },
    replies: {
      'call-me-now': '지금 전화 주세요',
      'on-my-way': '가는 중이에요',
      'try-later': '나중에 다시 걸어 주세요',
    },

    microphoneBlocked: '마이크가 차단되었습니다',
    microphoneUnanswered: {
      title: '통화하려면 마이크를 허용하세요',
      hint: '브라우저가 물으면 ‘허용’을 선택하세요.',
    },
    microphoneMissing: {
      title: '마이크를 찾을 수 없습니다',
      hint: '헤드셋을 연결하거나 휴대전화에서 이 링크를 여세요.',
    },
    microphoneInUse: {
      title: '마이크가 사용 중입니다',
      hint: '다른 통화를 끝내고 녹음 중인 앱을 닫으세요.',
    },
    unblockSteps: {
      iosSafari: [
        '주소 옆의 페이지 메뉴에서 ‘웹 사이트 설정’을 탭하세요.',
        '‘마이크’를 ‘허용’으로 바꾸고 페이지를 새로 고치세요.',
      ],
      macSafari: [
        'Safari 메뉴에서 이 웹 사이트의 설정을 여세요.',
        '‘마이크’를 ‘허용’으로 바꾸세요.',
      ],
      android: ['주소 옆의 아이콘을 탭한 다음 ‘권한’을 탭하세요.', '마이크를 허용하세요.'],
      desktop: ['주소 옆의 아이콘을 클릭하세요.', '마이크를 허용하세요.'],
      firefox: [
        '주소 옆의 마이크 또는 자물쇠 아이콘을 선택하세요.',
        '마이크 옆의 ‘차단됨’을 지우고 허용하세요.',
      ],
      inApp: [
        '이 앱의 메뉴(⋯)를 여세요.',
        '‘브라우저에서 열기’를 선택하고 거기서 마이크를 허용하세요.',
      ],
      system: [
        '기기 설정에서 ‘개인정보 보호’, ‘마이크’를 차례로 여세요.',
        '이 브라우저에 허용하세요.',
      ],
    },
    otherBrowserHint: '그래도 안 되면 다른 브라우저에서 링크를 여세요.',
  },
};
