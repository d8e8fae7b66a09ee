import { useState, type ReactNode } from 'react';
import { EditorScreen } from '../../ui/editor-screen.tsx';
import { useServices } from '../../ui/services-context.ts';
import { PrivateNoteField } from '../fields/private-note-field.tsx';
import { createLinkScreen, type LinkProps } from '../link-screen.tsx';

function PrivateNoteEditor({ link }: LinkProps): ReactNode {
  const { links } = useServices();
  const [privateNote, setPrivateNote] = useState(link.privateNote);
  return (
    <EditorScreen
      result={{ isValid: true, value: privateNote }}
      hasUnsavedChanges={privateNote !== link.privateNote}
      saveValue={(value) => links.setPrivateNote(link.id, value)}
    >
      <PrivateNoteField value={privateNote} onChange={setPrivateNote} autoFocus />
    </EditorScreen>
  );
}

export const PrivateNoteScreen = createLinkScreen(PrivateNoteEditor);
