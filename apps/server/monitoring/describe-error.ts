/** The only form in which an error is logged. */
export interface ErrorDescription {
  name: string;
  /** A SQLSTATE, or a system error code such as ECONNREFUSED. */
  code?: string;
  stackFrames?: string[];
  cause?: ErrorDescription;
}

/** Omits the message and every other field: pg, joi and Node quote values and addresses in them. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { name: typeof error };
  const messageLineCount = error.message.split('\n').length;
  return {
    name: error.name,
    code: 'code' in error && typeof error.code === 'string' ? error.code : undefined,
    stackFrames: error.stack
      ?.split('\n')
      .slice(messageLineCount)
      .map((line) => line.trim())
      .filter((line) => line.startsWith('at ')),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}
