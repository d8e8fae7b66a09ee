import type { BrowserContext } from '@playwright/test';

const LOOPBACK_HOSTNAME = /^(127(\.\d+){3}|localhost|\[::1\])$/;

/** Adds to `problems` each uncaught error, CSP violation and request to a non-loopback host. */
export async function recordPageProblems(context: BrowserContext, problems: string[]) {
  function checkHost(url: string) {
    // `data:` and `blob:` URLs have no hostname.
    const { hostname } = new URL(url);
    if (hostname && !LOOPBACK_HOSTNAME.test(hostname)) problems.push(`Outside request: ${url}`);
  }

  context.on('weberror', (webError) => {
    const error = webError.error();
    problems.push(`Uncaught error: ${error.stack || error.message}`);
  });
  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));

  await context.exposeFunction('reportCspViolation', (description: string) => {
    problems.push(`CSP violation: ${description}`);
  });
  await context.addInitScript(() => {
    document.addEventListener('securitypolicyviolation', (event) => {
      window.reportCspViolation(`${event.effectiveDirective} blocked ${event.blockedURI}`);
    });
  });
}
