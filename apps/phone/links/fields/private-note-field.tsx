import type { ReactNode } from 'react';
import { Group } from '../../ui/group.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { MAX_PRIVATE_NOTE_LENGTH } from '../link.ts';

interface PrivateNoteFieldProps {
  value: string;
  onChange: (value: string) => void;
  title?: string;
  autoFocus?: boolean;
}

export function PrivateNoteField({
  value,
  onChange,
  title,
  autoFocus,
}: PrivateNoteFieldProps): ReactNode {
  const footer =
    value.length < MAX_PRIVATE_NOTE_LENGTH
      ? 'Only you see this. It never leaves your phone.'
      : `A note holds up to ${MAX_PRIVATE_NOTE_LENGTH} characters.`;
  return (
    <Group title={title} footer={footer}>
      <TextField
        label="Private note"
        placeholder="Tom, from Saturday"
        value={value}
        onChangeText={onChange}
        maxLength={MAX_PRIVATE_NOTE_LENGTH}
        autoFocus={autoFocus}
        multiline
      />
    </Group>
  );
}
