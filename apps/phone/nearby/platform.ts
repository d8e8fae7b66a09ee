export type NearbyPlatform = Record<string, never>;
