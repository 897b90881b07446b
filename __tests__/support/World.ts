import {settle, startFakeClock, until} from './clock';
import {FakeBonjour} from './FakeBonjour';
import {FakeServer} from './FakeServer';
import {FakeWifi} from './FakeWifi';
import {TestDevice} from './TestDevice';

/** One Wi-Fi and one back end, on a fresh fake clock. */
export class World {
  server = new FakeServer();
  wifi = new FakeWifi();
  bonjour = new FakeBonjour();

  constructor() {
    startFakeClock();
  }

  /** `prepare` can change the device's services or disk before it launches. */
  async addDevice(options = {}, prepare = () => {}) {
    const device = new TestDevice(this, options);
    await prepare(device);
    await device.launch();
    await settle();
    return device;
  }

  cutNetwork() {
    this.wifi.cut();
    this.server.setDown(true);
  }

  restoreNetwork() {
    this.wifi.restore();
    this.server.setDown(false);
  }

  /** Writes a signal in a device's name, as a faulty peer might. */
  forgeSignal(device, signal) {
    this.server.addSignal(this.server.sessions.at(-1), {
      ...signal,
      from: device.id,
    });
  }
}

export async function twoDevices(options = {}) {
  const world = new World();
  const host = await world.addDevice({name: 'Host', ...options});
  const guest = await world.addDevice({name: 'Guest', ...options});
  return {world, host, guest};
}

export async function pair(guest, host) {
  guest.session.pairByCode(host.liveCode);
  await settle();
}

export async function pairedDevices(options) {
  const {world, host, guest} = await twoDevices(options);
  await pair(guest, host);
  return {world, host, guest, sender: guest, recipient: host};
}

export async function restart(device) {
  await device.kill();
  await device.launch();
  await settle();
}

export async function offerFile({sender, recipient}, file) {
  await sender.offer(file);
  await until(() => recipient.transfer.incomingOffer);
}

export async function startTransfer(devices, file) {
  await offerFile(devices, file);
  devices.recipient.transfer.accept();
}

export async function transferUpTo(devices, file, fraction) {
  await startTransfer(devices, file);
  await until(
    () => devices.sender.writtenBytes >= file.bytes.length * fraction,
  );
}

export async function finishTransfer({sender, recipient}) {
  await until(() => !sender.isAwake && !recipient.isAwake);
  await settle();
}

export async function acceptNextOffer(devices) {
  await until(() => devices.recipient.transfer.incomingOffer);
  devices.recipient.transfer.accept();
  await finishTransfer(devices);
}

export async function transferFile(devices, file) {
  await startTransfer(devices, file);
  await finishTransfer(devices);
}

export const outcomesOf = ({sender, recipient}) => [
  sender.outcome,
  recipient.outcome,
];
export const onBothSides = outcome => [outcome, outcome];
