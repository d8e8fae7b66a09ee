/** What to do when the page gets no microphone. */
import type { Message, PagePhrases } from '../../languages/phrases.ts';
import { selectUnblockSteps, type MicrophoneProblem } from '../microphone-problem.ts';
import { createElement } from './element.ts';

export interface MicrophoneHelp {
  title: string;
  instructions: HTMLElement;
}

function createAdvice({ title, hint }: Message): MicrophoneHelp {
  return { title, instructions: createElement('p', { class: 'card' }, hint) };
}

function createSteps(title: string, steps: readonly string[]): MicrophoneHelp {
  const items = steps.map((step) => createElement('li', {}, step));
  return { title, instructions: createElement('ol', { class: 'card steps' }, ...items) };
}

export function createMicrophoneHelp(
  problem: MicrophoneProblem,
  phrases: PagePhrases,
): MicrophoneHelp {
  const { microphoneBlocked, unblockSteps } = phrases;
  switch (problem) {
    case 'blocked':
      return createSteps(microphoneBlocked, unblockSteps[selectUnblockSteps(navigator)]);
    case 'blocked-by-system':
      return createSteps(microphoneBlocked, unblockSteps.system);
    case 'unanswered':
      return createAdvice(phrases.microphoneUnanswered);
    case 'missing':
      return createAdvice(phrases.microphoneMissing);
    case 'in-use':
      return createAdvice(phrases.microphoneInUse);
  }
}
