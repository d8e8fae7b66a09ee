import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../ui/button.tsx';
import { useServices } from '../ui/services-context.ts';
import { Sheet, SheetHost } from '../ui/sheet.tsx';
import { useAction } from '../ui/use-action.ts';
import { CALL_FAILURE_TEXTS } from './call-failure-texts.ts';

/** Says why an accepted call failed. It stays until closed, because the phone may be locked. */
export function CallFailureSheetHost({ children }: { children: ReactNode }): ReactNode {
  const { calls, permissions } = useServices();
  const failure = useStore(calls.store, (state) => state.failure);
  const settingsAction = useAction(async () => {
    calls.clearFailure();
    await permissions.openSettings();
  });

  const sheet = failure && (
    <Sheet {...CALL_FAILURE_TEXTS[failure]} onClose={calls.clearFailure}>
      {failure === 'microphone-denied' && (
        <Button label="Open Settings" onPress={settingsAction.run} />
      )}
      <Button label="OK" variant="neutral" onPress={calls.clearFailure} />
    </Sheet>
  );
  return <SheetHost sheet={sheet}>{children}</SheetHost>;
}
