/** The page's download budgets, in Brotli-compressed bytes. */
import { brotliCompressSync, constants } from 'node:zlib';
import { MAX_NAME_LENGTH } from '@call-link/core/links/name.ts';
import type { Asset } from './assets.ts';

const FIRST_RESPONSE_BUDGET_BYTES = 6_000;
const WHOLE_CALL_BUDGET_BYTES = 40_000;
/** The server compresses each link document on request, at this quality. */
const DOCUMENT_BROTLI_QUALITY = 5;
/** A name of four-byte code points that does not compress at all. */
const MAX_NAME_BYTES = MAX_NAME_LENGTH * 4;

export interface PageSize {
  language: string;
  firstResponseBytes: number;
  wholeCallBytes: number;
}

export function measurePageSize(language: string, linkDocument: string, callCode: Asset): PageSize {
  const params = { [constants.BROTLI_PARAM_QUALITY]: DOCUMENT_BROTLI_QUALITY };
  const firstResponseBytes = brotliCompressSync(linkDocument, { params }).length + MAX_NAME_BYTES;
  return {
    language,
    firstResponseBytes,
    wholeCallBytes: firstResponseBytes + callCode.brotli.length,
  };
}

export function assertWithinBudget({
  language,
  firstResponseBytes,
  wholeCallBytes,
}: PageSize): void {
  if (firstResponseBytes > FIRST_RESPONSE_BUDGET_BYTES) {
    throw new Error(
      `firstResponseBytes is ${firstResponseBytes} for "${language}", budget ${FIRST_RESPONSE_BUDGET_BYTES}`,
    );
  }
  if (wholeCallBytes > WHOLE_CALL_BUDGET_BYTES) {
    throw new Error(
      `wholeCallBytes is ${wholeCallBytes} for "${language}", budget ${WHOLE_CALL_BUDGET_BYTES}`,
    );
  }
}
