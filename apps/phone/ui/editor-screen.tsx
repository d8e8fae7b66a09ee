import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FieldResult } from '../state/validation.ts';
import { Button } from './button.tsx';
import { OfflineBanner, useIsOffline } from './offline-banner.tsx';
import { Screen } from './screen.tsx';
import { useAction } from './use-action.ts';
import { useDiscardGuard } from './use-discard-guard.ts';

/** Returns the text to show beside a field, or undefined when the field is valid. */
export function getFieldError(result: FieldResult<unknown>): string | undefined {
  return result.isValid ? undefined : result.error;
}

interface EditorScreenProps<Value> {
  /** The validated input. Save is disabled while it is invalid. */
  result: FieldResult<Value>;
  hasUnsavedChanges: boolean;
  requiresNetwork?: boolean;
  saveValue: (value: Value) => Promise<void>;
  children: ReactNode;
}

/** A screen that edits one value. It closes after a save, and keeps the input after a failure. */
export function EditorScreen<Value>({
  result,
  hasUnsavedChanges,
  requiresNetwork = false,
  saveValue,
  children,
}: EditorScreenProps<Value>): ReactNode {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const markSaved = useDiscardGuard(hasUnsavedChanges);

  const saveAction = useAction(async () => {
    if (!result.isValid) return;
    await saveValue(result.value);
    markSaved();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen
      footer={
        <Button
          label="Save"
          onPress={saveAction.run}
          isPending={saveAction.isPending}
          isDisabled={!result.isValid || (requiresNetwork && isOffline)}
        />
      }
    >
      {requiresNetwork && <OfflineBanner />}
      {children}
    </Screen>
  );
}
