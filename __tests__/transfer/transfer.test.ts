import {MIB} from '../../src/utils';
import {
  aFile,
  elapse,
  finishTransfer,
  intercept,
  offerFile,
  onBothSides,
  outcomesOf,
  pairedDevices,
  SECOND,
  settle,
  sha256,
  sleep,
  slowDownReads,
  startTransfer,
  transferFile,
  transferUpTo,
} from '../support';

describe('an accepted file', () => {
  test.each([1, 65_515, 65_516, 65_517, 8 * 65_516, 20 * MIB + 3])(
    'of %i bytes arrives identical',
    async size => {
      const devices = await pairedDevices();
      const file = aFile('a.pdf', size);
      await transferFile(devices, file);
      expect(outcomesOf(devices)).toEqual(onBothSides('completed'));
      expect(sha256(devices.recipient.bytesOf('a.pdf'))).toBe(
        sha256(file.bytes),
      );
    },
  );

  test('of exactly 524,288,000 bytes completes', async () => {
    const devices = await pairedDevices();
    await transferFile(devices, {...aFile(), bytes: Buffer.alloc(524_288_000)});
    expect(outcomesOf(devices)).toEqual(onBothSides('completed'));
  });

  test('also goes from the host to the guest', async () => {
    const {host, guest} = await pairedDevices();
    await transferFile({sender: host, recipient: guest}, aFile());
    expect(guest.files.paths).toEqual(['/received/a.pdf']);
  });

  test('has no name in the folder until it is verified', async () => {
    const devices = await pairedDevices();
    await transferUpTo(devices, aFile('a.mp4', 20 * MIB), 0.5);
    expect(devices.recipient.files.paths).toEqual([
      expect.stringMatching(/^\/received\/[0-9a-f-]{36}\.part$/),
    ]);
  });

  test('leaves neither its name nor its hash on the server', async () => {
    const devices = await pairedDevices();
    await transferFile(devices, aFile());
    expect(JSON.stringify(devices.world.server.signals)).not.toMatch(
      /a\.pdf|[0-9a-f]{64}/,
    );
  });

  test('completes although verifying takes 45 s', async () => {
    const devices = await pairedDevices();
    slowDownReads(devices.recipient.files, 4.5 * SECOND);
    await transferFile(devices, aFile('a.mp4', 7.5 * MIB));
    expect(outcomesOf(devices)).toEqual(onBothSides('completed'));
  });

  test('keeps both screens awake from the offer until it ends', async () => {
    const devices = await pairedDevices();
    const awake = () => [devices.sender.isAwake, devices.recipient.isAwake];
    await offerFile(devices, aFile());
    expect(awake()).toEqual([true, true]);
    devices.recipient.transfer.accept();
    await settle();
    expect(awake()).toEqual([false, false]);
  });

  test.each(['sender', 'recipient'])(
    "updates the %s's progress at most ten times a second",
    async side => {
      const devices = await pairedDevices();
      await transferUpTo(devices, aFile('a.mp4', 40 * MIB), 0.1);
      const onUpdate = jest.fn();
      devices[side].stores.transfer.subscribe(onUpdate);
      await elapse(SECOND);
      expect(onUpdate.mock.calls.length).toBeGreaterThan(4);
      expect(onUpdate.mock.calls.length).toBeLessThanOrEqual(10);
    },
  );
});

describe('an offer', () => {
  test('that is declined is logged as declined on both sides', async () => {
    const devices = await pairedDevices();
    await offerFile(devices, aFile());
    devices.recipient.transfer.decline();
    await settle();
    expect(outcomesOf(devices)).toEqual(onBothSides('declined'));
  });

  test('moves no byte before it is accepted', async () => {
    const devices = await pairedDevices();
    await offerFile(devices, aFile());
    await elapse(30 * SECOND);
    expect(devices.world.wifi.frameCount).toBe(0);
  });

  test('fails after 60 s with no response', async () => {
    const devices = await pairedDevices();
    await offerFile(devices, aFile());
    await elapse(60 * SECOND);
    expect(outcomesOf(devices)).toEqual(onBothSides('failed: noResponse'));
  });

  test('that the server refuses fails as unreachable', async () => {
    const {world, sender} = await pairedDevices();
    jest.spyOn(world.server, 'addSignal').mockImplementation(() => {
      throw new Error('permission-denied');
    });
    await sender.offer(aFile());
    await settle();
    expect(sender.outcome).toBe('failed: unreachable');
  });
});

describe.each([
  [
    'one byte is corrupted',
    'integrity',
    files => (files.corruptsOneByte = true),
  ],
  ['5 MiB are free', 'noSpace', files => (files.capacityBytes = 5 * MIB)],
  [
    'a write fails half-way',
    'noSpace',
    files =>
      Object.assign(files, {
        capacityBytes: 5 * MIB,
        freeBytes: async () => Infinity,
      }),
  ],
  [
    'a write silently does nothing',
    'noSpace',
    files => jest.spyOn(files, 'put').mockResolvedValueOnce(),
  ],
  [
    'the folder cannot be written',
    'folderUnwritable',
    files => jest.spyOn(files, 'create').mockRejectedValue(new Error('EACCES')),
  ],
  [
    'the file cannot be named',
    'folderUnwritable',
    files => jest.spyOn(files, 'move').mockRejectedValue(new Error('EACCES')),
  ],
])('when 10 MiB are sent and %s', (_, reason, breakDisk) => {
  async function transferToBrokenDisk() {
    const devices = await pairedDevices();
    breakDisk(devices.recipient.files);
    await transferFile(devices, aFile('a.mp4', 10 * MIB));
    return devices;
  }

  test(`both sides log ${reason}`, async () => {
    expect(outcomesOf(await transferToBrokenDisk())).toEqual(
      onBothSides(`failed: ${reason}`),
    );
  });

  test('no partial file remains', async () => {
    const {recipient} = await transferToBrokenDisk();
    expect(recipient.files.paths).toEqual([]);
  });
});

describe('with a recipient that writes 1 MiB/s', () => {
  async function sendForFiveSeconds() {
    const devices = await pairedDevices();
    intercept(devices.recipient.files, 'put', (_, bytes) =>
      sleep((bytes.length / MIB) * SECOND),
    );
    await startTransfer(devices, aFile('a.mp4', 30 * MIB));
    await elapse(5.3 * SECOND);
    return devices;
  }

  test('the sender runs at most 8 MiB ahead', async () => {
    const {world} = await sendForFiveSeconds();
    expect(world.wifi.frameCount * 65_516).toBeLessThanOrEqual((5 + 8) * MIB);
  });

  test("the sender's bar shows written bytes", async () => {
    const {sender} = await sendForFiveSeconds();
    expect(sender.writtenBytes / MIB).toBeCloseTo(5, 1);
  });

  test('a write that is under way does not bring a cancelled file back', async () => {
    const devices = await sendForFiveSeconds();
    devices.recipient.transfer.cancel();
    await finishTransfer(devices);
    expect(devices.recipient.files.paths).toEqual([]);
  });
});
