import { NOTE_TEXTS, REPLY_TEXTS } from '@call-link/core/protocol/follow-up.ts';
import type { Phrases } from '../phrases.ts';

export const en: Phrases = {
  name: 'English',
  direction: 'ltr',
  document: {
    title: 'Call link',
    promise: 'No app, no number, not recorded.',
    language: 'Language',
    cannotCall: 'This browser cannot call',
    cannotEncrypt: 'It cannot encrypt a call.',
    noMicrophoneApi: 'It gives this page no microphone.',
    noJavaScript: 'JavaScript is turned off.',
    openInBrowser: {
      title: 'Open in your browser',
      hint: 'Paste the link into an up-to-date Chrome, Safari or Firefox.',
    },
    copyLink: 'Copy link',
    serviceDown: {
      title: 'Something went wrong on our side',
      hint: 'Wait a moment, then try again.',
    },
    tooManyLoads: { title: 'Too many tries', hint: 'Wait a minute, then try again.' },
    notFound: { title: 'Page not found', hint: 'Check the link, or scan the QR code again.' },
    homeHint: 'To call someone, open the link or scan the QR code that they gave you.',
  },
  shell: {
    call: 'Call',
    callAgain: 'Call again',
    cancel: 'Cancel',
    waitingForMicrophone: 'Waiting for the microphone…',
    calling: 'Calling…',
    callFailed: 'Call failed, try again',
    linkCopied: 'Link copied',
  },
  call: {
    ringing: 'Ringing…',
    connecting: 'Connecting…',
    connected: 'Connected',
    reconnecting: 'Reconnecting…',
    mute: 'Mute',
    hangUp: 'Hang up',
    tapToHear: 'Tap to hear',
    tryAgain: 'Try again',
    safetyCode: {
      title: 'Safety code',
      hint: 'If you both see the same five emoji, nobody is listening in.',
    },

    callEnded: 'Call ended',
    connectionLost: 'The connection was lost.',
    noAnswer: 'No answer',
    notReachable: { title: 'Not reachable', hint: 'Their phone may be off or offline.' },
    busy: { title: 'Busy', hint: 'They are on another call.' },
    unavailable: {
      title: 'Not available right now',
      hint: 'You can call later with the same link.',
    },
    inactive: {
      title: 'This link is no longer active',
      hint: 'Ask the person who shared it for a new one.',
    },
    tooManyTries: {
      one: 'Too many tries. Try again in # minute.',
      other: 'Too many tries. Try again in # minutes.',
    },

    leaveNote: 'Leave a note',
    noteSent: 'Note sent',
    noteFailed: 'The note was not sent. Tap it again.',
    keepPageOpen: 'Keep this page open: they may reply here.',
    theyReplied: 'They replied',
    notes: NOTE_TEXTS,
    replies: REPLY_TEXTS,

    microphoneBlocked: 'The microphone is blocked',
    microphoneUnanswered: {
      title: 'Allow the microphone to call',
      hint: 'Choose Allow when your browser asks.',
    },
    microphoneMissing: {
      title: 'No microphone found',
      hint: 'Connect a headset, or open this link on a phone.',
    },
    microphoneInUse: {
      title: 'The microphone is in use',
      hint: 'End other calls, and close apps that record sound.',
    },
    unblockSteps: {
      iosSafari: [
        'Tap the page menu beside the address, then Website Settings.',
        'Set Microphone to Allow, then reload this page.',
      ],
      macSafari: [
        'In the Safari menu, open the settings for this website.',
        'Set Microphone to Allow.',
      ],
      android: ['Tap the icon beside the address, then Permissions.', 'Allow the microphone.'],
      desktop: ['Click the icon beside the address.', 'Allow the microphone.'],
      firefox: [
        'Select the microphone or lock icon beside the address.',
        'Clear “Blocked” beside Microphone, then allow it.',
      ],
      inApp: [
        'Open this app’s menu (⋯).',
        'Choose “Open in your browser”, and allow the microphone there.',
      ],
      system: [
        'Open your device’s Settings, then Privacy, then Microphone.',
        'Allow it for this browser.',
      ],
    },
    otherBrowserHint: 'Still stuck? Open the link in another browser.',
  },
};
