import { useState, type ReactNode } from 'react';
import { EditorScreen, getFieldError } from '../../ui/editor-screen.tsx';
import { useServices } from '../../ui/services-context.ts';
import { QuietHoursField } from '../fields/quiet-hours-field.tsx';
import { validateQuietHours } from '../link-form.ts';
import { createLinkScreen, type LinkProps } from '../link-screen.tsx';

function QuietHoursEditor({ link }: LinkProps): ReactNode {
  const { links } = useServices();
  const [initialQuietHours] = useState(link.quietHours);
  const [quietHours, setQuietHours] = useState(initialQuietHours);
  const result = validateQuietHours(quietHours);
  return (
    <EditorScreen
      result={result}
      hasUnsavedChanges={quietHours !== initialQuietHours}
      requiresNetwork
      saveValue={(value) => links.setQuietHours(link.id, value)}
    >
      <QuietHoursField value={quietHours} onChange={setQuietHours} error={getFieldError(result)} />
    </EditorScreen>
  );
}

export const QuietHoursScreen = createLinkScreen(QuietHoursEditor);
