/** Stops a command at its start. The message is one line that names the setting and holds no secret. */
export class SettingError extends Error {
  override name = 'SettingError';

  constructor(settingName: string, problem: string) {
    super(`${settingName} ${problem}.`);
  }
}

/** Prints a `SettingError` without a stack and exits. Rethrows any other error. */
export function exitOnSettingError(error: unknown): never {
  if (!(error instanceof SettingError)) throw error;
  console.error(error.message);
  process.exit(1);
}
