export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  appId: string;
}

const REQUIRED = ['apiKey', 'projectId', 'appId'] as const;

export function requireSettings(settings: FirebaseSettings): FirebaseSettings {
  const missing = REQUIRED.filter(name => !settings[name]);
  if (missing.length > 0) {
    throw new Error(
      `firebaseSettings.json has no ${missing.join(
        ', ',
      )}. See docs/releasing.md.`,
    );
  }
  return settings;
}
