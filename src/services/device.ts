export type DevicePlatform = 'phone' | 'tablet' | 'desktop' | 'web';

export interface Device {
  platform: DevicePlatform;
  system: 'android' | 'ios';
  model: string;
  appVersion: string;
  /** The name in the system's settings, which may be as plain as "iPhone". */
  getSystemName(): Promise<string>;
}
