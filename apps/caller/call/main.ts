/** The entry of the call code, which the inline script loads and hands the first tap to. */
import { parseSlugFromPath } from '@call-link/core/links/address.ts';
import type { ShellConfig } from '../shell/config.ts';
import type { MicrophoneRequest } from '../shell/microphone.ts';
import type { Screen } from '../shell/screen.ts';
import { createDeviceEffects } from './device-effects.ts';
import { createPageController } from './page-controller.ts';
import { createElement } from './views/element.ts';
import { createPageView } from './views/page-view.ts';

/** The minified `call.css`. The build defines it, since the CSP needs the hash of this exact text. */
declare const CALL_STYLES: string;

export interface CallPageOptions {
  config: ShellConfig;
  screen: Screen;
}

export interface CallPage {
  /** Takes over the screen, and rings the owner once `microphone` is granted. */
  placeCall: (microphone: MicrophoneRequest) => void;
}

export function createCallPage({ config, screen }: CallPageOptions): CallPage {
  // The slug authenticates the owner, so it comes from the address and never from the response.
  const slug = parseSlugFromPath(location.pathname);
  if (!slug) throw new Error('location.pathname holds no slug');
  document.head.append(createElement('style', {}, CALL_STYLES));

  const applyDeviceEffects = createDeviceEffects();
  const controller = createPageController(slug, (state) => {
    view.render(state);
    applyDeviceEffects(state);
  });
  const view = createPageView({
    screen,
    preset: config.preset,
    phrases: config.phrases,
    actions: controller,
  });
  window.addEventListener('pagehide', controller.leavePage);
  controller.resumeFollowUp();
  return { placeCall: controller.placeCall };
}
