/** What a state does besides being drawn: its sounds and the screen wake lock. */
import type { Reply } from '@call-link/core/protocol/follow-up.ts';
import type { PageState } from './page-state.ts';
import { createTones } from './tones.ts';
import { createScreenWakeLock } from './wake-lock.ts';

export function createDeviceEffects(): (state: PageState) => void {
  const tones = createTones();
  const wakeLock = createScreenWakeLock();
  let previousReply: Reply | null = null;

  return (state) => {
    const call = state.view === 'call' ? state.call : null;
    const followUp = 'followUp' in state ? state.followUp : null;
    const isActive = call !== null || followUp?.isOpen === true;
    wakeLock.setRequired(isActive);

    if (isActive) tones.unlock();
    tones.setRingback(call?.status === 'ringing');
    const reply = followUp?.reply ?? null;
    if (reply !== null && reply !== previousReply) tones.playReplyChime();
    previousReply = reply;
    if (!isActive) tones.close();
  };
}
