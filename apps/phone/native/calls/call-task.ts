/** Android runs the timers of a background app only while one of its headless tasks is pending. */
import { addCallSessionRemovedListener, getActiveCallSession } from 'expo-callkit-telecom';
import { AppRegistry } from 'react-native';

/** The patched call library starts this task for each ring. */
const TASK_NAME = 'CallTask';
/** Time to deliver the hang-up and to store the record, after the system has removed the call. */
export const CLEANUP_DURATION_MS = 10_000;

async function waitForCallEnd(): Promise<void> {
  let subscription: { remove(): void } | undefined;
  const removal = new Promise((resolve) => {
    subscription = addCallSessionRemovedListener(resolve);
  });
  if (await getActiveCallSession()) await removal;
  subscription?.remove();
}

async function runCallTask(): Promise<void> {
  await waitForCallEnd();
  await new Promise<void>((resolve) => setTimeout(resolve, CLEANUP_DURATION_MS));
}

export function registerCallTask(): void {
  AppRegistry.registerHeadlessTask(TASK_NAME, () => runCallTask);
}
