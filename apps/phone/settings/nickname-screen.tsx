import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { validateNickname } from '../device/nickname.ts';
import { EditorScreen, getFieldError } from '../ui/editor-screen.tsx';
import { Group } from '../ui/group.tsx';
import { useServices } from '../ui/services-context.ts';
import { TextField } from '../ui/text-field.tsx';

export function NicknameScreen(): ReactNode {
  const { device } = useServices();
  const savedNickname = useStore(device.store, (state) => state.nickname);
  const [nickname, setNickname] = useState(savedNickname);
  const result = validateNickname(nickname);
  return (
    <EditorScreen
      result={result}
      hasUnsavedChanges={nickname !== savedNickname}
      saveValue={device.setNickname}
    >
      <Group
        footer="Phones close by see this name, and only while you have Nearby Talk open."
        error={getFieldError(result)}
      >
        <TextField
          label="Nickname"
          value={nickname}
          onChangeText={setNickname}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          autoFocus
        />
      </Group>
    </EditorScreen>
  );
}
