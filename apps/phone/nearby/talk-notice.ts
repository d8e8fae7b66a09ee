/** What the screen says about a talk that has ended or could not start. */
import type { Talk } from './talk-manager.ts';

export interface TalkNotice {
  title: string;
  message: string;
}

export const LINE_IN_USE_NOTICE: TalkNotice = {
  title: 'Busy',
  message: 'You are in another call. Finish it, then try again.',
};

export const LEFT_APP_NOTICE: TalkNotice = {
  title: 'Talk ended',
  message: 'Keep this app on screen while you talk.',
};

/** Returns null when this user cancelled or declined, which needs no explanation. */
export function getTalkNotice({ peer, role, call }: Talk): TalkNotice | null {
  const { nickname } = peer;
  const missedNotice = { title: 'Missed invitation', message: `${nickname} invited you to talk.` };

  switch (call.getState().endReason) {
    case 'cancelled':
      return role === 'owner' ? missedNotice : null;
    case 'no-answer':
      if (role === 'owner') return missedNotice;
      return { title: 'No answer', message: `${nickname} did not answer.` };
    case 'declined':
      if (role === 'owner') return null;
      return { title: 'Declined', message: `${nickname} can’t talk right now.` };
    case 'busy':
      return { title: 'Busy', message: `${nickname} is in another call. Try again in a moment.` };
    case 'hung-up':
    case 'time-limit':
      return { title: 'Talk ended', message: `Your talk with ${nickname} is over.` };
    case 'not-reachable':
    case 'connection-lost':
      return { title: 'Out of range', message: `Move closer to ${nickname} and try again.` };
    case 'microphone-failed':
      return {
        title: 'Microphone unavailable',
        message: 'Close other apps that use the microphone, then try again.',
      };
    case 'verification-failed':
      return {
        title: 'Could not connect securely',
        message: 'Someone nearby may be interfering. Try again, and compare the emoji.',
      };
    default:
      return { title: 'Could not connect', message: 'Move closer and try again.' };
  }
}
