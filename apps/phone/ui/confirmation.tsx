/** Asks the owner before something is lost. */
import { createContext, useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmationSheet, type Confirmation } from './confirmation-sheet.tsx';

type RequestConfirmation = (confirmation: Confirmation) => void;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmationContext);
  if (!requestConfirmation) throw new Error('useConfirmation requires a ConfirmationProvider.');
  return requestConfirmation;
}

/** Draws the current confirmation above `children`, and hides those from screen readers meanwhile. */
export function ConfirmationProvider({ children }: { children: ReactNode }): ReactNode {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  return (
    <ConfirmationContext value={setConfirmation}>
      <View aria-hidden={confirmation !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {confirmation && (
        <ConfirmationSheet confirmation={confirmation} onClose={() => setConfirmation(null)} />
      )}
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
