/** The part of `state-renderer.ts` that runs in the page. */
import { createPageView } from '@call-link/caller/call/views/page-view.ts';
import { getElement } from '@call-link/caller/shell/elements.ts';
import { createScreen } from '@call-link/caller/shell/screen.ts';

const { preset, phrases } = JSON.parse(getElement('config').textContent);
const pageView = createPageView({ screen: createScreen(), preset, phrases, actions: {} });

window.renderPageState = (state) => pageView.render(state);
