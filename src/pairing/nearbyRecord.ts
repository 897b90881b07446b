import {z} from 'zod';
import type {DeviceCard, ServiceRecord} from '../services';
import {displayNameSchema, platformSchema} from './deviceCard';
import {CODE_PATTERN, type Invite} from './invite';

export type Announcement = DeviceCard & Invite;

export interface NearbyDevice extends Announcement {
  serviceName: string;
  lanAddress: string | null;
}

const recordSchema = z.object({
  name: z.string(),
  txt: z.object({
    id: z.guid(),
    code: z.string().regex(new RegExp(`^${CODE_PATTERN}$`)),
    name: displayNameSchema,
    platform: platformSchema,
  }),
});

export function toNearbyRecord(announcement: Announcement): ServiceRecord {
  const {deviceId, code, displayName, platform} = announcement;
  return {
    // A new code is a new service, so no browser keeps a cached TXT record.
    name: `sidepass-${deviceId.slice(0, 8)}-${code}`,
    txt: {id: deviceId, code, name: displayName, platform},
  };
}

export function parseNearbyRecord(
  record: unknown,
  lanAddress: string | null,
): NearbyDevice | null {
  const {data} = recordSchema.safeParse(record);
  if (!data) {
    return null;
  }
  return {
    serviceName: data.name,
    deviceId: data.txt.id,
    code: data.txt.code,
    displayName: data.txt.name,
    platform: data.txt.platform,
    lanAddress,
  };
}
