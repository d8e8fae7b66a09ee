/** The joi schemas of `signalling.ts`. */
import Joi from 'joi';
import {
  bytes32Schema,
  counterSchema,
  STRICT_VALIDATION,
  tokenSchema,
  TOLERANT_VALIDATION,
  uuidSchema,
} from './field-schemas.ts';
import {
  LEAVE_REASONS,
  MAX_SOCKET_MESSAGE_BYTES,
  ROOM_END_REASONS,
  type ClientMessage,
  type ServerMessage,
} from './signalling.ts';

/** Returns a parser for a union that is discriminated by `type`. Malformed text yields null. */
function createMessageParser<Message extends { type: string }>(
  keysByType: Record<Message['type'], Joi.SchemaMap>,
  options: Joi.ValidationOptions,
): (text: string) => Message | null {
  const schemasByType = new Map<unknown, Joi.ObjectSchema<Message>>();
  /** The types without fields. Most messages of a call are these, `ping` and `pong`. */
  const typesByText = new Map<string, string>();
  for (const [type, keys] of Object.entries<Joi.SchemaMap>(keysByType)) {
    if (Object.keys(keys).length === 0) typesByText.set(JSON.stringify({ type }), type);
    schemasByType.set(
      type,
      Joi.object<Message>()
        .keys({ ...keys, type })
        .prefs(options),
    );
  }

  return (text) => {
    const type = typesByText.get(text);
    if (type) return { type } as Message;

    let json: { type?: unknown } | null;
    try {
      json = JSON.parse(text) as typeof json;
    } catch {
      return null;
    }
    const result = schemasByType.get(json?.type)?.validate(json);
    return result && !result.error ? result.value : null;
  };
}

const signalMessageKeys = {
  signal: Joi.object({
    sequence: counterSchema,
    // Printable ASCII, so that serializing the message again cannot make it longer.
    body: Joi.string()
      .max(MAX_SOCKET_MESSAGE_BYTES)
      .pattern(/^[\x20-\x7e]+$/),
    mac: bytes32Schema.allow(null),
  }),
  receivedCount: counterSchema,
};

export const parseClientMessage = createMessageParser<ClientMessage>(
  {
    join: { roomId: uuidSchema, token: tokenSchema },
    accept: {},
    leave: { reason: Joi.valid(...LEAVE_REASONS) },
    'refresh-relay': {},
    ping: {},
    signal: signalMessageKeys,
  },
  STRICT_VALIDATION,
);

export const parseServerMessage = createMessageParser<ServerMessage>(
  {
    status: {
      status: Joi.alternatives(
        Joi.object({ state: Joi.valid('ringing', 'connected') }),
        Joi.object({ state: Joi.valid('ended'), reason: Joi.valid(...ROOM_END_REASONS) }),
      ),
    },
    relay: {
      relay: Joi.object({
        urls: Joi.array()
          .min(1)
          .items(Joi.string().pattern(/^turns?:/)),
        username: Joi.string(),
        credential: Joi.string(),
      }),
    },
    resend: {},
    pong: {},
    signal: signalMessageKeys,
  },
  TOLERANT_VALIDATION,
);
