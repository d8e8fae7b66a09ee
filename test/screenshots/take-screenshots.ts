import { RING_TIMEOUT_MS } from '@call-link/core/protocol/timeouts.ts';
import { expect, test } from '../browser/owner/fixtures.ts';
import { composeImage } from './compose-image.ts';

/** In the daytime, so that the QR sign is outside its quiet hours. */
const START_TIME = '2027-05-14T09:41:00Z';

test('write the images of the README and the owner’s guide', async ({
  browser,
  server,
  openOwner,
  openCaller,
}) => {
  server.clock.set(START_TIME);
  const owner = await openOwner({ preparePage: (page) => page.clock.setSystemTime(START_TIME) });
  const capturePhone = () => owner.display.screenshot({ animations: 'disabled' });

  await owner.createNamedLink('Blue Golf', { preset: 'QR sign' });
  await owner.pressButton('Print sign');
  const sign = await capturePhone();
  await owner.goBack();
  await owner.goBack();
  await owner.createNamedLink('Coffee date', {
    preset: 'First meetup',
    privateNote: 'Tom, from Saturday',
  });
  await owner.goBack();

  await owner.pressButton('New link');
  await owner.getField('Name').fill('Front door');
  await owner.getField('Name').blur();
  const create = await capturePhone();
  await owner.pressButton('Create');
  const url = await owner.getByTestId('link-url').innerText();
  const share = await capturePhone();
  await owner.goBack();
  const links = await capturePhone();

  const caller = await openCaller(url);
  await caller.call();
  await owner.accept();
  await expect(owner.getByTestId('call-status')).toHaveText(/^0:(?!0[0-2])/);
  const [inCall, callerPage] = await Promise.all([capturePhone(), caller.page.screenshot()]);
  await owner.hangUp();
  await owner.openLink('Front door');
  await expect(owner.callRecords).toBeVisible();
  const detail = await capturePhone();
  await owner.goBack();

  await caller.callAgain();
  await owner.expectRinging('Front door');
  await server.advanceClock(RING_TIMEOUT_MS);
  await caller.page.getByRole('button', { name: /at your door/ }).click();
  await owner.expectText(/at your door/);
  await expect(owner.getButton('Call me now')).toBeVisible();
  await expect(owner.notifications).toBeHidden();
  const missedCall = await capturePhone();

  await composeImage(browser, 'hero.webp', {
    'Make a link in one tap': links,
    'Share it': share,
    'Answer on your phone': inCall,
    'They only need a browser': callerPage,
  });
  await composeImage(browser, 'owner-screens.webp', {
    Create: create,
    Sign: sign,
    'Link detail': detail,
    'A missed call': missedCall,
  });
});
