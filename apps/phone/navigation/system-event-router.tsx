import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { describeError } from '../api/api-error.ts';
import { EXTENDED_TEXT } from '../links/detail/extension-banner.tsx';
import { useConfirmation } from '../ui/confirmation.tsx';
import { useServices } from '../ui/services-context.ts';
import { showErrorToast, showSuccessToast } from '../ui/toast.tsx';

/** Follows up on what the owner did outside the app: accepting a call, or tapping a notice. */
export function SystemEventRouter(): null {
  const { calls, notices } = useServices();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const acceptedCallId = useStore(calls.store, ({ currentCall }) =>
    currentCall?.isAccepted ? currentCall.callId : null,
  );
  const { linkIdToOpen, extensionResult } = useStore(notices.store);

  useEffect(() => {
    if (acceptedCallId === null) return;
    // An open confirmation or keyboard would cover the call's controls.
    requestConfirmation(null);
    Keyboard.dismiss();
    navigation.navigate('Call', { callId: acceptedCallId });
  }, [acceptedCallId, navigation, requestConfirmation]);

  useEffect(() => {
    if (linkIdToOpen === null) return;
    navigation.navigate('LinkDetail', { linkId: linkIdToOpen });
    notices.clearLinkToOpen();
  }, [linkIdToOpen, navigation, notices]);

  useEffect(() => {
    if (extensionResult === null) return;
    if (extensionResult.status === 'extended') showSuccessToast(EXTENDED_TEXT);
    else showErrorToast(describeError(extensionResult.error));
    notices.clearExtensionResult();
  }, [extensionResult, notices]);

  return null;
}
