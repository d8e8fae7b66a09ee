/** Whole calls through the production bundle, rung through the mocks of the push services. */
import { expectVoiceBothWays } from './support/audio.ts';
import { expect, test } from './support/production-deployment.ts';

for (const { platform, service } of [
  { platform: 'ios', service: 'APNs' },
  { platform: 'android', service: 'FCM' },
]) {
  test(`the production server rings a killed app through ${service}, and voice flows both ways`, async ({
    server,
    phone,
    openCaller,
  }) => {
    await phone.setSwitch('Android', platform === 'android');
    await phone.completeOnboarding();
    const caller = await openCaller(await phone.createLink('Delivery'));
    await phone.setSwitch('Locked', true);
    await phone.setSwitch('App killed', true);

    await caller.call();
    await phone.expectRinging('Delivery');
    await phone.accept();

    await expectVoiceBothWays(phone, caller);
    expect(server.push.pushes).toMatchObject([{ kind: 'ring', target: { platform } }]);
  });
}
