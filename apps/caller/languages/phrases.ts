/** Every phrase of the caller page, grouped by the response that carries it. */
import type { Note, Reply } from '@call-link/core/protocol/follow-up.ts';

/** A state's name, and what the caller can do next. */
export interface Message {
  title: string;
  hint: string;
}

/** One form per CLDR plural category of the language. `#` stands for the number. */
export type PluralForms = { other: string } & Partial<Record<Intl.LDMLPluralRule, string>>;

/** Rendered into the HTML at build time. */
export interface DocumentPhrases {
  title: string;
  promise: string;
  language: string;
  cannotCall: string;
  cannotEncrypt: string;
  noMicrophoneApi: string;
  noJavaScript: string;
  openInBrowser: Message;
  copyLink: string;
  serviceDown: Message;
  tooManyLoads: Message;
  notFound: Message;
  homeHint: string;
}

/** Used by the inline script, so these also travel in the first response. */
export interface ShellPhrases {
  call: string;
  callAgain: string;
  cancel: string;
  waitingForMicrophone: string;
  calling: string;
  callFailed: string;
  linkCopied: string;
}

/** Loaded beside the call code. */
export interface CallPhrases {
  ringing: string;
  connecting: string;
  connected: string;
  reconnecting: string;
  mute: string;
  hangUp: string;
  tapToHear: string;
  tryAgain: string;
  safetyCode: Message;

  callEnded: string;
  connectionLost: string;
  noAnswer: string;
  notReachable: Message;
  busy: Message;
  unavailable: Message;
  inactive: Message;
  tooManyTries: PluralForms;

  leaveNote: string;
  noteSent: string;
  noteFailed: string;
  keepPageOpen: string;
  theyReplied: string;
  notes: Record<Note, string>;
  replies: Record<Reply, string>;

  microphoneBlocked: string;
  microphoneUnanswered: Message;
  microphoneMissing: Message;
  microphoneInUse: Message;
  unblockSteps: Record<
    'iosSafari' | 'macSafari' | 'android' | 'desktop' | 'firefox' | 'inApp' | 'system',
    readonly [string, string]
  >;
  otherBrowserHint: string;
}

export interface Phrases {
  /** The language's own name, for the picker. */
  name: string;
  direction: 'ltr' | 'rtl';
  document: DocumentPhrases;
  shell: ShellPhrases;
  call: CallPhrases;
}

/** All that the page's scripts can say. */
export interface PagePhrases extends ShellPhrases, CallPhrases {
  /** In the order of `SAFETY_EMOJI`. */
  emojiNames: readonly string[];
}
