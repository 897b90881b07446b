import {sleep} from './clock';

const PATIENCE_MS = 20_000;

/** Repeats a check on the real clock until it stops throwing. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    try {
      return await check();
    } catch {
      await sleep(50);
    }
  }
  return check();
}
