import {v4 as uuid} from 'uuid';
import {z} from 'zod';
import type {
  Appearance,
  Crypto,
  Identity,
  KeyValueStorage,
  Services,
} from '../services';
import {defaultDisplayName, parseJson} from '../utils';
import {FORMAT_VERSION} from './formatVersion';

export interface DeviceProfile extends Identity {
  displayName: string;
  appearance: Appearance;
}

const KEY = 'profile';
const SECRET_BYTES = 32;

const storedProfileSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  profile: z.object({
    deviceId: z.uuid(),
    secret: z.string().regex(/^[0-9a-f]{64}$/),
    displayName: z.string().min(1),
    appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  }),
});

export function newIdentity(crypto: Crypto): Identity {
  return {deviceId: uuid(), secret: crypto.randomHex(SECRET_BYTES)};
}

export function saveProfile(
  storage: KeyValueStorage,
  profile: DeviceProfile,
): Promise<void> {
  return storage.setItem(
    KEY,
    JSON.stringify({version: FORMAT_VERSION, profile}),
  );
}

/** On first launch it saves a new profile, before the server sees its secret. */
export async function loadProfile({
  storage,
  crypto,
  device,
}: Pick<Services, 'storage' | 'crypto' | 'device'>): Promise<DeviceProfile> {
  const text = await storage.getItem(KEY);
  const stored = storedProfileSchema.safeParse(parseJson(text ?? ''));
  if (stored.success) {
    return stored.data.profile;
  }
  const identity = newIdentity(crypto);
  const systemName = await device.getSystemName();
  const profile: DeviceProfile = {
    ...identity,
    displayName: defaultDisplayName(
      systemName,
      device.model,
      identity.deviceId,
    ),
    appearance: 'system',
  };
  await saveProfile(storage, profile);
  return profile;
}
