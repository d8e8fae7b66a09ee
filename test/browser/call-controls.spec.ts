/** What each side can do with a call, and what the other side then sees and hears. */
import { expectMediaRecord, expectToneHeard, expectToneStopped } from './support/audio.ts';
import { expect, test } from './support/call-fixtures.ts';

const RELEASED_MEDIA = { openMicrophoneCount: 0, connectionStates: ['closed'] };

test('a declined call is "No answer" for the caller and Declined in the history', async ({
  phone,
  ringingCaller,
}) => {
  await phone.decline();

  await ringingCaller.expectStatus('No answer');
  await phone.openHistoryFromShare();
  await expect(phone.callRecords).toHaveText([/Declined/]);
});

test("the caller's Mute silences only the caller, until it is released", async ({
  phone,
  connectedCaller,
}) => {
  await connectedCaller.toggleMute();
  await expectToneStopped(phone, connectedCaller);
  await expectToneHeard(connectedCaller, phone);

  await connectedCaller.toggleMute();
  await expectToneHeard(phone, connectedCaller);
});

for (const role of ['caller', 'owner']) {
  test(`the ${role}'s Hang up ends the call on both sides as Answered`, async ({
    phone,
    connectedCaller,
  }) => {
    await (role === 'caller' ? connectedCaller : phone).hangUp();

    await connectedCaller.expectStatus('Call ended');
    await expectMediaRecord(connectedCaller.page, RELEASED_MEDIA);
    await expectMediaRecord(phone.page, RELEASED_MEDIA);
    await phone.openHistoryFromShare();
    await expect(phone.callRecords).toHaveText([/Answered/]);
  });
}

test('a call accepted on a locked phone shows the safety code without unlocking', async ({
  phone,
  ringingCaller,
}) => {
  await phone.setSwitch('Locked', true);

  await phone.accept();

  const safetyCode = await ringingCaller.readSafetyCode();
  expect(await phone.readSafetyCode()).toBe(safetyCode);
  await expect(phone.liveActivities).toContainText(safetyCode);
});

test("the system's call screen mutes and ends the call of a locked phone", async ({
  phone,
  connectedCaller,
}) => {
  await phone.setSwitch('Locked', true);

  await phone.getButton('Mute').click();
  await expectToneStopped(connectedCaller, phone);

  await phone.hangUp();
  await connectedCaller.expectStatus('Call ended');
});
