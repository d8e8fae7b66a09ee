/** A seeded random run of all that can happen to links and calls, on two instances that restart. */
import { getDefaultQuietHours } from '@call-link/core/links/presets.ts';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestDatabase } from '../support/database.ts';
import { createTestCaller } from '../support/test-caller.ts';
import {
  createTestDevice,
  registerTestDevice,
  type TestDevice,
  type TestLink,
} from '../support/test-device.ts';
import { startSecondServer, startTestServer } from '../support/test-server.ts';
import { joinRoom } from '../support/test-socket.ts';
import { HOUR_MS, MINUTE_MS } from './scenarios.ts';

const STEP_COUNT = 300;
const DEVICE_COUNT = 2;

const database = await createTestDatabase();
const instances = [await startTestServer({ databaseUrl: database.url })];
instances.push(await startSecondServer(instances[0]));
const { clock, push } = instances[0];
afterAll(async () => {
  await Promise.all(instances.map((instance) => instance.close()));
  await database.drop();
});

type ModelLink = TestLink & { isDeleted?: boolean };
type ModelCall = { id: string; link: ModelLink; wasAnswered?: boolean; deliveryCount: number };
type Owner = { deviceSecret: Uint8Array; links: ModelLink[]; latestRing?: ModelCall };
type Step = {
  owner: Owner;
  device: TestDevice;
  link: ModelLink;
  instanceIndex: number;
  choice: number;
};

const owners: Owner[] = [];
const callsById = new Map<string, ModelCall>();
const attempts: { statuses: string[]; ringCount: number; liveCallCount: number }[] = [];

/** The model's own reading of the rules. Quiet hours are 22:00 to 08:00 in UTC. */
function getModelStatus(link: ModelLink) {
  if (link.isDeleted) return 'deleted';
  if (clock.now() >= link.expiresAt) return 'expired';
  if (link.paused) return 'paused';
  const hour = new Date(clock.now()).getUTCHours();
  return link.quietHours.enabled && (hour >= 22 || hour < 8) ? 'quiet' : 'active';
}

function allowRefusal(expectedError: string) {
  return ({ error }) => void expect(error).toBe(expectedError);
}

/** Returns the owner's ticket if the latest call that rang is still live. */
async function findLiveCall({ owner, device }: Step) {
  if (!owner.latestRing) return null;
  const response = await device
    .request('calls/join', { callId: owner.latestRing.id })
    .catch(allowRefusal('call-not-found'));
  return response?.result === 'admitted' ? response : null;
}

async function createLink({ owner, device, choice }: Pick<Step, 'owner' | 'device' | 'choice'>) {
  const quietHours = getDefaultQuietHours(choice % 2 === 0 ? 'qrSign' : 'custom', 'UTC');
  owner.links.push(
    await device.createLink({ lifetimeSec: [900, 14_400, 259_200][choice % 3], quietHours }),
  );
}

async function updateLink({ device, link, choice }: Step) {
  const changes = choice % 3 === 0 ? { lifetimeSec: 3_600 } : { paused: !link.paused };
  Object.assign(
    link,
    await device
      .request('links/update', { linkId: link.id, ...changes })
      .catch(allowRefusal('link-inactive')),
  );
}

async function deleteLink({ device, link }: Step) {
  await device.deleteLink(link);
  link.isDeleted = true;
}

/** One caller on each instance, at the same time. */
async function callLink(step: Step) {
  const { owner, device, link } = step;
  const statusBefore = getModelStatus(link);
  const ringCountBefore = device.listRings().length;
  const responses = await Promise.all(
    instances.map((instance) =>
      createTestCaller(instance).ring(link.slug).catch(allowRefusal('link-inactive')),
    ),
  );
  const ringCount = device.listRings().length - ringCountBefore;
  attempts.push({
    // The clock runs, so the status can change during the attempt.
    statuses: [statusBefore, getModelStatus(link)],
    ringCount,
    liveCallCount: ringCount + ((await findLiveCall(step)) ? 1 : 0),
  });

  for (const response of responses) {
    if (!response?.followUpToken) continue;
    const call = { id: response.followUpToken.split('.')[0], link, deliveryCount: 0 };
    callsById.set(call.id, call);
    if (response.result === 'admitted') owner.latestRing = call;
  }
}

async function answerCall(step: Step) {
  const ticket = await findLiveCall(step);
  if (!ticket) return;
  const socket = await joinRoom(instances[step.instanceIndex].url, ticket);
  socket.send({ type: 'accept' });
  if (await socket.waitForState('connected').catch(() => null))
    step.owner.latestRing!.wasAnswered = true;
}

async function hangUpCall(step: Step) {
  const ticket = await findLiveCall(step);
  if (!ticket) return;
  const socket = await joinRoom(instances[step.instanceIndex].url, ticket);
  socket.send({ type: 'leave', reason: 'hang-up' });
  await socket.closed;
}

async function syncRecords({ device }: Pick<Step, 'device'>) {
  for (const { callId } of await device.takeRecords()) callsById.get(callId)!.deliveryCount += 1;
}

async function advanceClock({ choice, instanceIndex }: Step) {
  clock.advance([5_000, 30_000, 50_000, 16 * MINUTE_MS, 7 * HOUR_MS][choice % 5]);
  if (choice % 4 !== 0) await instances[instanceIndex].runJobs();
}

async function restartInstance({ instanceIndex }: Step) {
  await instances[instanceIndex].close();
  instances[instanceIndex] = await startSecondServer(instances[1 - instanceIndex]);
}

const ACTION_WEIGHTS = new Map<(step: Step) => Promise<void>, number>([
  [createLink, 6],
  [updateLink, 4],
  [deleteLink, 2],
  [callLink, 16],
  [answerCall, 6],
  [hangUpCall, 4],
  [syncRecords, 4],
  [advanceClock, 8],
  [restartInstance, 1],
]);

beforeAll(async () => {
  clock.set('2027-06-01T19:20Z');
  for (let index = 0; index < DEVICE_COUNT; index += 1) {
    const device = await registerTestDevice(instances[0]);
    owners.push({ deviceSecret: device.deviceSecret, links: [] });
    await createLink({ owner: owners[index], device, choice: index });
  }

  const actions = [...ACTION_WEIGHTS].flatMap(([action, weight]) => Array(weight).fill(action));
  const step = fc.record({
    action: fc.constantFrom(...actions),
    owner: fc.constantFrom(...owners),
    instanceIndex: fc.nat(1),
    linkAge: fc.nat(2),
    choice: fc.nat(59),
  });
  for (const { action, owner, instanceIndex, linkAge, choice } of fc.sample(
    fc.noBias(step),
    STEP_COUNT,
  )) {
    const device = createTestDevice(instances[instanceIndex], owner);
    const link = owner.links.at(-1 - linkAge) ?? owner.links[0];
    await action({ owner, device, link, instanceIndex, choice });
  }

  clock.advance(5 * HOUR_MS);
  await instances[0].runJobs();
  for (const owner of owners) await syncRecords({ device: createTestDevice(instances[0], owner) });
});

test('the run calls links in every status', () => {
  expect(new Set(attempts.flatMap(({ statuses }) => statuses))).toEqual(
    new Set(['active', 'paused', 'quiet', 'expired', 'deleted']),
  );
});

test('a device never has two live calls', () => {
  expect(Math.max(...attempts.map(({ liveCallCount }) => liveCallCount))).toBe(1);
});

test('no dead, paused or quiet link rings', () => {
  const activeAttempts = attempts.filter(({ statuses }) => statuses.includes('active'));
  const expectedRingCount = activeAttempts.reduce((sum, { ringCount }) => sum + ringCount, 0);
  expect(push.pushes.filter(({ kind }) => kind === 'ring')).toHaveLength(expectedRingCount);
});

test('each unanswered call is delivered exactly once, unless its link was deleted first', () => {
  const deliveryCounts = [...callsById.values()]
    .filter(
      ({ wasAnswered, link, deliveryCount }) =>
        !wasAnswered && !(link.isDeleted && deliveryCount === 0),
    )
    .map(({ deliveryCount }) => deliveryCount);
  expect(new Set(deliveryCounts)).toEqual(new Set([1]));
});

test('no answered call is delivered', () => {
  const answeredCalls = [...callsById.values()].filter(({ wasAnswered }) => wasAnswered);
  expect(new Set(answeredCalls.map(({ deliveryCount }) => deliveryCount))).toEqual(new Set([0]));
});
