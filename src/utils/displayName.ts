import {countCodePoints, takeCodePoints, UNSAFE_CHARACTERS} from './text';

export const MAX_NAME_LENGTH = 32;

export type NameProblem = 'nameEmpty' | 'nameTooLong';

const GENERIC_NAMES = ['iPhone', 'iPad', 'unknown'];
const NOTHING_VISIBLE = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;

export function tidyDisplayName(name: string): string {
  return name
    .replace(/\s+/g, ' ')
    .replace(UNSAFE_CHARACTERS, '')
    .normalize()
    .trim();
}

export function findNameProblem(name: string): NameProblem | null {
  if (NOTHING_VISIBLE.test(name)) {
    return 'nameEmpty';
  }
  return countCodePoints(name) > MAX_NAME_LENGTH ? 'nameTooLong' : null;
}

/** A name that many devices share gets a suffix, so that two can be told apart. */
export function defaultDisplayName(
  systemName: string,
  model: string,
  deviceId: string,
): string {
  const name = takeCodePoints(tidyDisplayName(systemName), MAX_NAME_LENGTH);
  const isGeneric = name === model || GENERIC_NAMES.includes(name);
  if (!isGeneric && !findNameProblem(name)) {
    return name;
  }
  const suffix = ` ${deviceId.slice(0, 4).toUpperCase()}`;
  return takeCodePoints(model, MAX_NAME_LENGTH - suffix.length) + suffix;
}
