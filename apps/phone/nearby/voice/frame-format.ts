/** The size of one audio frame, as PCM and as Opus. */
import { SAMPLE_RATE_HZ } from '../platform.ts';

export const FRAME_DURATION_MS = 20;
export const FRAME_SAMPLE_COUNT = (SAMPLE_RATE_HZ * FRAME_DURATION_MS) / 1000;

/** Constant, so that packet sizes reveal nothing about the speech. */
export const OPUS_BITS_PER_SECOND = 24_000;
export const ENCODED_FRAME_BYTES = (OPUS_BITS_PER_SECOND * FRAME_DURATION_MS) / 8000;
