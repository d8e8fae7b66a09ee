/** The outcome of a request, before it is addressed and signed. */
import { AttributeType, encodeErrorCode, type StunAttribute } from '../stun/attributes.ts';
import { MessageClass, type StunMessage } from '../stun/message.ts';

export type Reply = Pick<StunMessage, 'messageClass' | 'attributes'>;

export function createSuccessReply(attributes: StunAttribute[] = []): Reply {
  return { messageClass: MessageClass.success, attributes };
}

export function createErrorReply(errorCode: number, attributes: StunAttribute[] = []): Reply {
  const errorAttribute = { type: AttributeType.errorCode, value: encodeErrorCode(errorCode) };
  return { messageClass: MessageClass.error, attributes: [errorAttribute, ...attributes] };
}
