/**
 * A browser opens six connections to a host, and each device keeps two of them
 * waiting on Firestore. So from the third device on, each gets its own name for
 * the loopback address. Each holds a lock while it is open, to be counted.
 */
export async function chooseEmulatorHost(): Promise<string> {
  const {held: otherDevices = []} = await navigator.locks.query();
  const name = crypto.randomUUID();
  navigator.locks.request(name, () => new Promise(() => {}));
  return otherDevices.length < 2 ? '127.0.0.1' : `${name}.localhost`;
}
