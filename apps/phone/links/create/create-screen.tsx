import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useServices } from '../../ui/services-context.ts';
import { useAction } from '../../ui/use-action.ts';
import { CreateForm } from './create-form.tsx';

/** The form for a new link, or the age gate again for an owner who has declined it. */
export function CreateScreen({ navigation }: ScreenProps<'Create'>): ReactNode {
  const { device } = useServices();
  const isAgeConfirmed = useStore(device.store, (state) => state.isAgeConfirmed);
  const confirmAction = useAction(device.confirmAge);

  if (isAgeConfirmed) return <CreateForm />;
  return (
    <Screen
      footer={
        <>
          <Button label="Nearby Talk" onPress={() => navigation.replace('Nearby')} />
          <Button
            label="I am 18 or older"
            variant="plain"
            size="small"
            onPress={confirmAction.run}
          />
        </>
      }
    >
      <EmptyState
        icon={Lock}
        tone="neutral"
        title="Creating links is locked"
        message="You must be 18 or older to create links. Nearby Talk works at any age."
      />
    </Screen>
  );
}
