import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { addNetworkChangeListener } from './network-change.ts';

let connection;
let listener;
let removeListener;

beforeEach(() => {
  connection = Object.assign(new EventTarget(), { type: 'wifi' });
  vi.stubGlobal('window', new EventTarget());
  vi.stubGlobal('navigator', { connection });
  listener = vi.fn();
  removeListener = addNetworkChangeListener(listener);
});

afterEach(() => vi.unstubAllGlobals());

function changeConnection(changes) {
  Object.assign(connection, changes).dispatchEvent(new Event('change'));
}

it('reports that the browser is back online', () => {
  window.dispatchEvent(new Event('online'));
  expect(listener).toHaveBeenCalledOnce();
});

it('reports a move from Wi-Fi to mobile data', () => {
  changeConnection({ type: 'cellular' });
  expect(listener).toHaveBeenCalledOnce();
});

it('ignores a new bandwidth estimate', () => {
  changeConnection({ downlink: 1.5 });
  expect(listener).not.toHaveBeenCalled();
});

it('reports nothing after the listener is removed', () => {
  removeListener();
  window.dispatchEvent(new Event('online'));
  changeConnection({ type: 'cellular' });
  expect(listener).not.toHaveBeenCalled();
});
