import type { Preset } from '@call-link/core/links/presets.ts';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Group } from '../../ui/group.tsx';
import { OfflineBanner, useIsOffline } from '../../ui/offline-banner.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useServices } from '../../ui/services-context.ts';
import { TextField } from '../../ui/text-field.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useDiscardGuard } from '../../ui/use-discard-guard.ts';
import { LifetimeField } from '../fields/lifetime-field.tsx';
import { PrivateNoteField } from '../fields/private-note-field.tsx';
import { QuietHoursField } from '../fields/quiet-hours-field.tsx';
import { validateLinkForm, type LinkFormErrors, type LinkFormValues } from '../link-form.ts';
import { PresetPicker } from './preset-picker.tsx';

type FieldName = keyof LinkFormErrors;

/** A field ends with its error. This much of the field fits above a keyboard on a small phone. */
const ERROR_SCROLL_MARGIN = 160;

export function CreateForm(): ReactNode {
  const { links } = useServices();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const scrollRef = useRef<ScrollView>(null);
  const bottomEdges = useRef(new Map<FieldName, number>());

  // Edits are kept apart from the preset's defaults, so that another preset keeps what was typed.
  const [defaults, setDefaults] = useState(() => links.getFormDefaults('delivery'));
  const [edits, setEdits] = useState<Partial<LinkFormValues>>({});
  const values = { ...defaults, ...edits };
  const result = validateLinkForm(values);
  const errors = result.isValid ? {} : result.errors;
  const markSaved = useDiscardGuard(Object.keys(edits).length > 0);

  function applyEdit(edit: Partial<LinkFormValues>): void {
    setEdits((previousEdits) => ({ ...previousEdits, ...edit }));
  }

  function selectPreset(preset: Preset): void {
    if (preset === values.preset) return;
    const { name, privateNote } = edits;
    setDefaults(links.getFormDefaults(preset));
    setEdits({ ...(name && { name }), ...(privateNote && { privateNote }) });
  }

  function trackBottomEdge(field: FieldName): (event: LayoutChangeEvent) => void {
    return ({ nativeEvent: { layout } }) =>
      bottomEdges.current.set(field, layout.y + layout.height);
  }

  function scrollToFirstError(): void {
    const invalidFields = Object.keys(errors) as FieldName[];
    const firstEdge = Math.min(
      ...invalidFields.map((field) => bottomEdges.current.get(field) ?? 0),
    );
    scrollRef.current?.scrollTo({ y: Math.max(0, firstEdge - ERROR_SCROLL_MARGIN) });
  }

  const createAction = useAction(async () => {
    // The second tap of a double tap can arrive after the link exists, while Share slides in.
    if (!navigation.isFocused()) return;
    if (!result.isValid) {
      scrollToFirstError();
      return;
    }
    const link = await links.createLink(result.value);
    markSaved();
    navigation.dispatch({
      ...StackActions.replace('Share', { linkId: link.id }),
      // Without a target the top screen is replaced, which by now may be Links or a call.
      target: navigation.getState()?.key,
    });
  });

  return (
    <Screen
      scrollRef={scrollRef}
      footer={
        <Button
          label="Create"
          onPress={createAction.run}
          isPending={createAction.isPending}
          isDisabled={isOffline}
        />
      }
    >
      <OfflineBanner />
      <PresetPicker value={values.preset} onChange={selectPreset} />
      <View onLayout={trackBottomEdge('name')}>
        <Group title="Name" footer="Callers see this name." error={errors.name}>
          <TextField
            label="Name"
            value={values.name}
            onChangeText={(name) => applyEdit({ name })}
            selectTextOnFocus={edits.name === undefined}
            enterKeyHint="done"
          />
        </Group>
      </View>
      <View onLayout={trackBottomEdge('lifetime')}>
        <LifetimeField
          value={values.lifetime}
          onChange={(lifetime) => applyEdit({ lifetime })}
          hint="Then the link stops working by itself."
          error={errors.lifetime}
        />
      </View>
      <View onLayout={trackBottomEdge('quietHours')}>
        <QuietHoursField
          value={values.quietHours}
          onChange={(quietHours) => applyEdit({ quietHours })}
          error={errors.quietHours}
        />
      </View>
      <PrivateNoteField
        title="Private note"
        value={values.privateNote ?? ''}
        onChange={(privateNote) => applyEdit({ privateNote })}
      />
    </Screen>
  );
}
