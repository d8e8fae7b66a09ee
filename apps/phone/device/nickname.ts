/** The name under which Nearby Talk shows this phone. It never reaches the server. */
import { countCodePoints, normalizeName } from '@call-link/core/links/name.ts';
import Joi from 'joi';
import { validateField, type FieldResult } from '../state/validation.ts';

export const MAX_NICKNAME_LENGTH = 20;

const ADJECTIVES = [
  'Amber',
  'Blue',
  'Brave',
  'Bright',
  'Calm',
  'Clever',
  'Coral',
  'Gentle',
  'Golden',
  'Green',
  'Happy',
  'Kind',
  'Lucky',
  'Silver',
  'Sunny',
  'Swift',
];
const ANIMALS = [
  'Badger',
  'Crane',
  'Dolphin',
  'Falcon',
  'Finch',
  'Fox',
  'Gecko',
  'Heron',
  'Koala',
  'Lynx',
  'Otter',
  'Owl',
  'Panda',
  'Puffin',
  'Robin',
  'Zebra',
];

const nicknameSchema = Joi.string()
  .custom((nickname: string, helpers) =>
    countCodePoints(nickname) > MAX_NICKNAME_LENGTH ? helpers.error('string.max') : nickname,
  )
  .messages({
    'string.empty': 'Enter a nickname.',
    'string.max': `Use a nickname of ${MAX_NICKNAME_LENGTH} characters or fewer.`,
  });

export function validateNickname(text: string): FieldResult<string> {
  return validateField(nicknameSchema, normalizeName(text));
}

function getRandomInteger(exclusiveMax: number): number {
  return Math.floor(Math.random() * exclusiveMax);
}

/** Returns a nickname such as "Swift Otter 42". The phone's own name often holds its owner's. */
export function generateNickname(): string {
  const adjective = ADJECTIVES[getRandomInteger(ADJECTIVES.length)];
  const animal = ANIMALS[getRandomInteger(ANIMALS.length)];
  return `${adjective} ${animal} ${10 + getRandomInteger(90)}`;
}
