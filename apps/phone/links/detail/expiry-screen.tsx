import { PRESET_DEFAULTS } from '@call-link/core/links/presets.ts';
import { useState, type ReactNode } from 'react';
import { EditorScreen, getFieldError } from '../../ui/editor-screen.tsx';
import { formatDateTime } from '../../ui/format-time.ts';
import { Group } from '../../ui/group.tsx';
import { Row } from '../../ui/row.tsx';
import { useServices } from '../../ui/services-context.ts';
import { useTickingValue } from '../../ui/use-ticking-value.ts';
import { LifetimeField } from '../fields/lifetime-field.tsx';
import { validateLifetime, type LifetimeInput } from '../link-form.ts';
import { createLinkScreen, type LinkProps } from '../link-screen.tsx';

function ExpiryEditor({ link }: LinkProps): ReactNode {
  const { clock, links } = useServices();
  const [lifetime, setLifetime] = useState<LifetimeInput>({
    kind: 'option',
    lifetimeSec: PRESET_DEFAULTS[link.preset].lifetimeSec,
  });
  const result = validateLifetime(lifetime);
  const newExpiry = useTickingValue(() =>
    result.isValid ? formatDateTime(clock.getServerTime() + result.value * 1000) : '–',
  );

  return (
    <EditorScreen
      result={result}
      hasUnsavedChanges={lifetime.kind === 'custom'}
      requiresNetwork
      saveValue={(lifetimeSec) => links.setLifetime(link.id, lifetimeSec)}
    >
      <LifetimeField
        value={lifetime}
        onChange={setLifetime}
        hint="Counted from now. The link and its QR code stay the same."
        error={getFieldError(result)}
      />
      <Group>
        <Row label="Current" value={formatDateTime(link.expiresAt)} />
        <Row label="New" value={newExpiry} />
      </Group>
    </EditorScreen>
  );
}

export const ExpiryScreen = createLinkScreen(ExpiryEditor);
