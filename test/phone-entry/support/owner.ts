/** What the owner does on the app's real screens. */
import { jest } from '@jest/globals';
import type { Phone } from './phone.ts';
import { WAIT_TIMEOUT_MS } from './wait-until.ts';

export function renderElement(component, props = {}) {
  // Each launch has its own module registry, and so its own React.
  const { createElement } = jest.requireActual('react');
  const { configure, fireEvent, render } = jest.requireActual('@testing-library/react-native/pure');
  configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });
  // The services update the screens from real I/O, which no `act` call can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const screen = render(createElement(component, props));
  const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
  return { screen, fireEvent, pressButton };
}

/** Goes from the first launch to the Share screen of a Delivery link. */
export async function createFirstLink(phone: Phone) {
  const app = phone.launchApp();
  const view = renderElement(app.getRootComponent());
  await view.pressButton('I am 18 or older');
  await view.pressButton('Continue');
  await view.pressButton('Delivery');
  await view.screen.findByTestId('link-url');
  const [link] = phone.sqlite.selectRows('SELECT id, slug, expires_at AS expiresAt FROM links');
  return { ...view, app, link };
}
