/** Asks the owner before something is lost. */
import { createContext, useContext, useState, type ReactNode } from 'react';
import { Button } from './button.tsx';
import { Sheet, SheetHost } from './sheet.tsx';

interface Confirmation {
  title: string;
  /** Names what is lost. */
  message: string;
  /** Names the destructive action. */
  confirmLabel: string;
  onConfirm: () => void;
}

/** Passing null withdraws the current confirmation. */
type RequestConfirmation = (confirmation: Confirmation | null) => void;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmationContext);
  if (!requestConfirmation) throw new Error('useConfirmation requires a ConfirmationProvider.');
  return requestConfirmation;
}

/** Draws the current confirmation above `children`. */
export function ConfirmationProvider({ children }: { children: ReactNode }): ReactNode {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const closeSheet = (): void => setConfirmation(null);
  const sheet = confirmation && (
    <Sheet title={confirmation.title} message={confirmation.message} onClose={closeSheet}>
      <Button
        label={confirmation.confirmLabel}
        variant="destructive"
        onPress={() => {
          closeSheet();
          confirmation.onConfirm();
        }}
      />
      <Button label="Cancel" variant="neutral" onPress={closeSheet} />
    </Sheet>
  );
  return (
    <ConfirmationContext value={setConfirmation}>
      <SheetHost sheet={sheet}>{children}</SheetHost>
    </ConfirmationContext>
  );
}
