/** One run of the app. Killing it cuts every path between the app and the phone, as the system does. */
import type { Emitter } from '@call-link/core/call/emitter.ts';

/** One asynchronous call from the app to the phone. */
export interface Operation {
  /** The platform part and its method, such as `secrets.write`, or `http` and the API route. */
  name: string;
  parameters: unknown[];
}

/** Replaces an operation. `proceed` runs the original. */
export type Interceptor = (proceed: () => Promise<unknown>, operation: Operation) => unknown;

export type AppProcess = ReturnType<typeof createAppProcess>;

export function createAppProcess(interceptor: Interceptor) {
  const cleanups: (() => void)[] = [];
  const neverSettled = new Promise<never>(() => {});
  let isAlive = true;

  async function runOperation(operation: Operation, action: () => unknown) {
    if (!isAlive) return neverSettled;
    try {
      return await interceptor(async () => action(), operation);
    } finally {
      if (!isAlive) await neverSettled;
    }
  }

  return {
    runOperation,
    isAlive: () => isAlive,
    /** Returns `methods` as asynchronous operations named `<partName>.<method>`. */
    wrapMethods: (partName: string, methods: object) =>
      Object.fromEntries(
        Object.entries(methods).map(([methodName, method]) => [
          methodName,
          (...parameters: unknown[]) =>
            runOperation({ name: `${partName}.${methodName}`, parameters }, () =>
              method(...parameters),
            ),
        ]),
      ),
    /** Returns an `addListener` whose listeners are removed when the process is killed. */
    wrapEmitter:
      <Event>(emitter: Emitter<Event>) =>
      (listener: (event: Event) => void) => {
        const removeListener = emitter.addListener(listener);
        cleanups.push(removeListener);
        return removeListener;
      },
    addCleanup: (cleanup: () => void) => void cleanups.push(cleanup),
    kill: () => {
      isAlive = false;
      for (const cleanup of cleanups.splice(0)) cleanup();
    },
  };
}
