import { describe, expect, it } from 'vitest';
import { getDefaultQuietHours } from './presets.ts';
import { getLinkStatus } from './status.ts';

const NOON = Date.parse('2027-01-06T12:00Z');
const NIGHT = Date.parse('2027-01-06T23:00Z');
const link = {
  expiresAt: NIGHT + 1,
  paused: false,
  quietHours: getDefaultQuietHours('qrSign', 'UTC'),
};

describe('getLinkStatus', () => {
  it('is active outside quiet hours', () => {
    expect(getLinkStatus(link, NOON)).toBe('active');
  });

  it('is quiet inside quiet hours', () => {
    expect(getLinkStatus(link, NIGHT)).toBe('quiet');
  });

  it('ranks paused above quiet', () => {
    expect(getLinkStatus({ ...link, paused: true }, NIGHT)).toBe('paused');
  });

  it('is expired from expiresAt on, even while paused', () => {
    expect(getLinkStatus({ ...link, paused: true }, link.expiresAt)).toBe('expired');
  });
});
