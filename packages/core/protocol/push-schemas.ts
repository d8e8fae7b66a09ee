/** The joi schemas of `push.ts`. Validate with `TOLERANT_VALIDATION`. */
import Joi from 'joi';
import { bytes32Schema, timestampSchema, uuidSchema } from './field-schemas.ts';
import { NOTICE_TYPES, type NoticeData, type RingPush } from './push.ts';

export const ringPushSchema = Joi.alternatives<RingPush>(
  Joi.object({
    type: Joi.valid('call'),
    sessionId: uuidSchema,
    linkName: Joi.string(),
    callerKey: bytes32Schema,
    linkId: uuidSchema,
    commitment: bytes32Schema,
    deadline: timestampSchema,
  }),
  Joi.object({ type: Joi.valid('test'), sessionId: uuidSchema, deadline: timestampSchema }),
);

export const noticeDataSchema = Joi.object<NoticeData>({
  type: Joi.valid(...NOTICE_TYPES),
  linkId: uuidSchema,
  at: Joi.string().isoDate(),
});
