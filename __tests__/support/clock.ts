import {setImmediate} from 'node:timers/promises';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;

export function startFakeClock() {
  jest.useFakeTimers({now: new Date(2027, 0, 7, 9, 41, 7)});
}

/** Like `advanceTimersByTimeAsync`, without its real millisecond for each timer. */
export async function elapse(ms, shouldStop = () => false) {
  let isOver = false;
  const timer = setTimeout(() => (isOver = true), ms);
  await setImmediate();
  while (!isOver && !shouldStop()) {
    jest.advanceTimersToNextTimer();
    await setImmediate();
  }
  clearTimeout(timer);
}

/** Long enough for messages on their way, and too short for any time limit. */
export const settle = () => elapse(SECOND);

export async function until(condition) {
  await elapse(10 * MINUTE, condition);
  if (!condition()) {
    throw new Error(`This never came true: ${condition}`);
  }
}

export const sleep = ms => new Promise(resolve => setTimeout(resolve, ms));
