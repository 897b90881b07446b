export interface Invite {
  code: string;
  deviceId: string;
}

export const CODE_PATTERN = '[A-HJ-NP-Z2-9]{4}';
const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

// React Native's URL class misreads custom schemes, so this is a pattern.
// Some apps add a slash before the query when they open a link.
const INVITE_PATTERN = `sidepass://pair/?\\?c=(${CODE_PATTERN})&d=(${UUID_PATTERN})`;
const WHOLE_INVITE = new RegExp(`^${INVITE_PATTERN}$`, 'i');
const INVITE_IN_TEXT = new RegExp(INVITE_PATTERN, 'i');

export function formatInvite({code, deviceId}: Invite): string {
  return `sidepass://pair?c=${code}&d=${deviceId}`;
}

/** For a scan or an opened link, which must be an invite and nothing more. */
export function parseInvite(uri: string): Invite | null {
  return matchInvite(WHOLE_INVITE, uri.trim());
}

/** For a pasted message that holds an invite among other words. */
export function findInvite(text: string): Invite | null {
  return matchInvite(INVITE_IN_TEXT, text);
}

function matchInvite(pattern: RegExp, text: string): Invite | null {
  const [, code, deviceId] = pattern.exec(text) ?? [];
  if (!code || !deviceId) {
    return null;
  }
  return {code: code.toUpperCase(), deviceId: deviceId.toLowerCase()};
}
