/** The native frame cipher. The caller page reproduces its frame format byte for byte. */
import type { Closeable } from '@call-link/core/call/webrtc/platform.ts';
import { FRAME_KEY_SALT } from '@call-link/core/crypto/frame-key.ts';
import type { DirectionalKeys } from '@call-link/core/crypto/key-exchange.ts';
import {
  RTCFrameCryptorAlgorithm,
  RTCFrameCryptorFactory,
  RTCFrameCryptorState,
  RTCKeyDerivationAlgorithm,
  type RTCKeyProviderOptions,
  type RTCRtpTransceiver,
} from '@livekit/react-native-webrtc';

/** The key provider holds one key for each participant id. */
const LOCAL_PARTICIPANT_ID = 'local';
const REMOTE_PARTICIPANT_ID = 'remote';

// There are no `uncryptedMagicBytes`: a frame that ends with those would skip decryption.
const KEY_PROVIDER_OPTIONS: RTCKeyProviderOptions = {
  sharedKey: false,
  keyDerivationAlgorithm: RTCKeyDerivationAlgorithm.HKDF,
  ratchetSalt: FRAME_KEY_SALT,
  ratchetWindowSize: 0,
  discardFrameWhenCryptorNotReady: true,
  // In frames. With the default of -1, the cryptor never reports a decryption failure.
  failureTolerance: 10,
};

export async function enableFrameCipher(
  { sender, receiver }: RTCRtpTransceiver,
  frameKeys: DirectionalKeys,
  onDecryptionChange: (isDecrypting: boolean) => void,
): Promise<Closeable> {
  const keyProvider = RTCFrameCryptorFactory.createDefaultKeyProvider(KEY_PROVIDER_OPTIONS);
  // Created before the first `await`, because the call can end and close the sender during one.
  const encryptor = RTCFrameCryptorFactory.createFrameCryptorForRtpSender(
    LOCAL_PARTICIPANT_ID,
    sender,
    RTCFrameCryptorAlgorithm.kAesGcm,
    keyProvider,
  );
  const decryptor = RTCFrameCryptorFactory.createFrameCryptorForRtpReceiver(
    REMOTE_PARTICIPANT_ID,
    receiver,
    RTCFrameCryptorAlgorithm.kAesGcm,
    keyProvider,
  );
  decryptor.addEventListener('framecryptorstatechanged', ({ state }) => {
    onDecryptionChange(state === RTCFrameCryptorState.FrameCryptorStateOk);
  });

  await Promise.all([
    keyProvider.setKey(LOCAL_PARTICIPANT_ID, frameKeys.send),
    keyProvider.setKey(REMOTE_PARTICIPANT_ID, frameKeys.receive),
  ]);
  await Promise.all([encryptor.setEnabled(true), decryptor.setEnabled(true)]);

  async function disposeCipher(): Promise<void> {
    await Promise.all([encryptor.dispose(), decryptor.dispose(), keyProvider.dispose()]);
  }

  // A disposed cryptor stops encrypting. The microtask runs after the peer connection is closed.
  return { close: () => void Promise.resolve().then(disposeCipher) };
}
