import {CODE_PATTERN, findInvite} from './invite';

export const CODE_LENGTH = 4;

/** In a pasted message whose link a chat app has cut off. */
const CODE_AS_A_WORD = new RegExp(`\\b${CODE_PATTERN}\\b`);

export type CodeProblem = 'confusableCharacter' | 'wrongCodeLength';

export interface CodeInput {
  code: string;
  /** Known when a whole invite was pasted. */
  deviceId: string | null;
}

/** Reads a code as people type or paste it: any case, width or spacing. */
export function readCodeInput(text: string): CodeInput {
  const halfWidth = text.normalize('NFKC');
  const characters = halfWidth.replace(/[^A-Za-z0-9]/g, '').toUpperCase();
  const code = CODE_AS_A_WORD.exec(halfWidth)?.[0] ?? characters;
  return findInvite(halfWidth) ?? {code, deviceId: null};
}

export function findCodeProblem(code: string): CodeProblem | null {
  if (code.length <= CODE_LENGTH && /[OI01]/.test(code)) {
    return 'confusableCharacter';
  }
  return code.length === CODE_LENGTH ? null : 'wrongCodeLength';
}
