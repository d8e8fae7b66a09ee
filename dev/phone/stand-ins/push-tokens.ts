import { createEmitter } from '@call-link/core/call/emitter.ts';
import type { PushTokenSource } from '@call-link/phone/device/push-tokens.ts';
import { createPushToken, createRandomHex, getPhoneId } from '../../push-protocol.ts';
import { createPersistentStore } from '../system/persistent-store.ts';
import { switches } from '../system/switches.ts';

interface IssuedTokens {
  pushToken: string;
  voipToken: string;
}

const tokenStore = createPersistentStore<{ tokens: IssuedTokens | null }>('push-tokens', {
  tokens: null,
});
const tokenChanges = createEmitter<void>();

function issueTokens(phoneId: string): IssuedTokens {
  const tokens = { pushToken: createPushToken(phoneId), voipToken: createPushToken(phoneId) };
  tokenStore.setState({ tokens });
  return tokens;
}

export function getIssuedTokens(): IssuedTokens {
  return tokenStore.getState().tokens ?? issueTokens(createRandomHex());
}

export const pushTokens: PushTokenSource = {
  getTokens: () => {
    const { pushToken, voipToken } = getIssuedTokens();
    return Promise.resolve(
      switches.getState().isAndroid
        ? { pushToken, voipToken: null, apnsEnvironment: null }
        : { pushToken, voipToken, apnsEnvironment: 'sandbox' },
    );
  },
  renewTokens: () => {
    issueTokens(getPhoneId(getIssuedTokens().pushToken));
    tokenChanges.emit();
    return Promise.resolve();
  },
  addChangeListener: tokenChanges.addListener,
};
