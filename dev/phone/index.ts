/** The dev phone's entry: the real app inside a simulated operating system. */
import 'expo';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { getStorageKey } from './config.ts';
import { DevPhone, DuplicateTabNotice } from './screens/dev-phone.tsx';
import { superviseApp } from './system/app-process.ts';
import { connectToPushService } from './system/push-connection.ts';

const root = createRoot(document.getElementById('root') as HTMLElement);
root.render(createElement(DuplicateTabNotice));

// Two tabs of one phone would overwrite each other's data, so a tab holds this lock until it closes.
void navigator.locks.request(getStorageKey('tab'), () => {
  superviseApp();
  connectToPushService();
  root.render(createElement(DevPhone));
  return new Promise(() => undefined);
});
