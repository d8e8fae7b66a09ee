/** Makes Call work before the call code has arrived, and hands the page over once it has. */
import type { CallPage } from '../call/main.ts';
import type { ShellPhrases } from '../languages/phrases.ts';
import { requestMicrophone } from './microphone.ts';
import type { Screen } from './screen.ts';

export interface CallButtonOptions {
  screen: Screen;
  phrases: ShellPhrases;
  loadCallPage: () => Promise<CallPage>;
}

export function enableCallButton({ screen, phrases, loadCallPage }: CallButtonOptions): void {
  function showCallButton(label: string, status: string): void {
    screen.show({ phase: 'ready', status, button: { kind: 'start', label, onPress: placeCall } });
  }

  function placeCall(): void {
    const microphone = requestMicrophone();
    let isWaiting = true;

    function stopWaiting(label: string, status: string): void {
      if (!isWaiting) return;
      isWaiting = false;
      microphone.release();
      showCallButton(label, status);
    }

    function showProgress(status: string): void {
      if (!isWaiting) return;
      const onPress = (): void => stopWaiting(phrases.call, '');
      screen.show({
        phase: 'waiting',
        status,
        button: { kind: 'end', label: phrases.cancel, onPress },
      });
    }

    showProgress(phrases.waitingForMicrophone);
    // The call code reports a refusal, with help that fits its cause.
    microphone.track.then(
      () => showProgress(phrases.calling),
      () => undefined,
    );
    loadCallPage().then(
      (callPage) => {
        if (isWaiting) callPage.placeCall(microphone);
        isWaiting = false;
      },
      () => stopWaiting(phrases.callAgain, phrases.callFailed),
    );
  }

  showCallButton(phrases.call, '');
}
