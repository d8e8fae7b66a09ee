/** The SQL of the `device` table, which has one row. */
import type { DeviceRegistration } from '@call-link/core/protocol/api.ts';
import type { SqlExecutor } from '../storage/database.ts';

export type OnboardingStep = 'age-gate' | 'permissions' | 'done';

export interface Device {
  /** Assigned by the server. Null until the first registration. */
  id: string | null;
  /** The base64 key that verifies this device's requests. */
  identityPublicKey: string;
  nickname: string;
  onboardingStep: OnboardingStep;
  ageConfirmedAt: number | null;
  /** The push tokens and the age answer that the server has confirmed. */
  registration: DeviceRegistration | null;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  createdAt: number;
}

type DeviceRow = Omit<Device, 'registration'> & { registrationJson: string };

export async function readDevice({ execute }: SqlExecutor): Promise<Device | null> {
  const [row] = await execute<DeviceRow>(
    `SELECT id, identity_public_key AS identityPublicKey, nickname,
       onboarding_step AS onboardingStep, age_confirmed_at AS ageConfirmedAt,
       registration_json AS registrationJson, clock_offset_ms AS clockOffsetMs,
       created_at AS createdAt
     FROM device`,
  );
  if (!row) return null;
  const { registrationJson, ...fields } = row;
  return { ...fields, registration: JSON.parse(registrationJson) as Device['registration'] };
}

export async function writeDevice({ execute }: SqlExecutor, device: Device): Promise<void> {
  await execute(
    `INSERT OR REPLACE INTO device (singleton, id, identity_public_key, nickname, onboarding_step,
       age_confirmed_at, registration_json, clock_offset_ms, created_at)
     VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      device.id,
      device.identityPublicKey,
      device.nickname,
      device.onboardingStep,
      device.ageConfirmedAt,
      JSON.stringify(device.registration),
      device.clockOffsetMs,
      device.createdAt,
    ],
  );
}

/** Deletes the device and all that it owns. Call records and Live Activities follow their links. */
export async function deleteDeviceData({ execute }: SqlExecutor): Promise<void> {
  await execute('DELETE FROM links');
  await execute('DELETE FROM nearby_sessions');
  await execute('DELETE FROM device');
}
