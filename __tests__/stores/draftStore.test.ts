import {MIB} from '../../src/utils';
import {
  aFile,
  elapse,
  finishTransfer,
  MINUTE,
  offerFile,
  onBothSides,
  outcomesOf,
  pair,
  pairedDevices,
  SECOND,
  settle,
  sleep,
  slowDownReads,
  until,
} from '../support';

const hugeFile = size => ({
  name: 'a.mp4',
  mimeType: 'video/mp4',
  bytes: {length: size},
});

async function acceptNextOffer(devices) {
  await until(() => devices.recipient.transfer.incomingOffer);
  devices.recipient.transfer.accept();
  await finishTransfer(devices);
}

const ENDINGS = {
  sent: ({recipient}) => recipient.transfer.accept(),
  declined: ({recipient}) => recipient.transfer.decline(),
  cancelled: ({sender}) => sender.transfer.cancel(),
  failed: () => elapse(MINUTE),
};

async function sendUntil(ending) {
  const devices = await pairedDevices();
  await offerFile(devices, aFile());
  await ENDINGS[ending](devices);
  await finishTransfer(devices);
  return devices;
}

describe('picking', () => {
  test.each([
    [0, 'emptyFile'],
    [524_288_001, 'tooLarge'],
  ])('refuses %i bytes and keeps no copy', async (size, problem) => {
    const {sender} = await pairedDevices();
    await sender.pick(hugeFile(size));
    expect(sender.draft).toMatchObject({draft: null, problem});
    expect(sender.files.paths).toEqual([]);
  });

  test('shows the error when the picker fails', async () => {
    const {sender} = await pairedDevices();
    sender.services.picker.pickFile.mockRejectedValue(
      new Error('provider crashed'),
    );
    await sender.draft.pickFile();
    expect(sender.draft).toMatchObject({
      problem: 'pickFailed',
      isPicking: false,
    });
  });

  test('shows nothing when the user cancels the picker', async () => {
    const {sender} = await pairedDevices();
    sender.services.picker.pickFile.mockResolvedValue({kind: 'cancelled'});
    await sender.draft.pickFile();
    expect(sender.draft).toMatchObject({
      draft: null,
      problem: null,
      isPicking: false,
    });
  });

  test('opens one picker at a time', async () => {
    const {sender} = await pairedDevices();
    await Promise.all([sender.pick(aFile()), sender.pick(aFile())]);
    expect(sender.services.picker.pickFile).toHaveBeenCalledTimes(1);
  });

  test('sends nothing while a slow pick is about to replace the draft', async () => {
    const {sender, recipient} = await pairedDevices();
    await sender.pick(aFile('a.pdf'));
    sender.services.picker.pickFile.mockReturnValue(new Promise(() => {}));
    sender.draft.pickFile();
    sender.draft.send();
    await settle();
    expect(recipient.transfer.incomingOffer).toBeNull();
  });

  test('supplies a name and a type that the picker does not know', async () => {
    const {sender} = await pairedDevices();
    await sender.pick({...aFile(), name: null, mimeType: null});
    expect(sender.draft.draft).toMatchObject({
      fileName: 'file',
      mimeType: 'application/octet-stream',
    });
  });

  test('sends a pick that took three minutes in the system picker', async () => {
    const devices = await pairedDevices();
    const {world, sender} = devices;
    sender.services.picker.pickFile.mockReturnValue(
      sleep(3 * MINUTE).then(() => sender.copyAsPicked(aFile())),
    );
    sender.draft.pickFile();
    sender.setActive(false);
    world.cutNetwork();
    await elapse(3 * MINUTE);
    world.restoreNetwork();
    sender.setActive(true);
    await settle();
    sender.draft.send();
    await acceptNextOffer(devices);
    expect(outcomesOf(devices)).toEqual(onBothSides('completed'));
  });
});

describe('photos and videos', () => {
  const media = (name, header) => ({
    name,
    mimeType: 'image/jpg',
    bytes: Buffer.from(header.padEnd(99, '\0'), 'latin1'),
  });
  const heic = media(
    '5B1E3C0A-7D2F-4A6B-8C9D-0E1F2A3B4C5D.jpg',
    '\0\0\0\x18ftypheic\0\0\0\0mif1heic',
  );

  test.each(
    [
      [heic, /^photo-20270107-0941\d\d\.heic$/, 'image/heic'],
      [
        media('1000000034.mp4', '\0\0\0\x18ftypmp42'),
        /^video-20270107-0941\d\d\.mp4$/,
        'video/mp4',
      ],
      [
        media('IMG_0042.MOV', '\0\0\0\x14ftypqt  '),
        /^IMG_0042\.mov$/,
        'video/quicktime',
      ],
      [media('生日.jpeg', '\xff\xd8\xff\xe1'), /^生日\.jpg$/, 'image/jpeg'],
    ].map(([file, name, mimeType]) => ({file, name, mimeType})),
  )(
    '$file.name gets a readable name and the type $mimeType',
    async ({file, name, mimeType}) => {
      const {sender} = await pairedDevices();
      await sender.pick(file, 'pickMedia');
      expect(sender.draft.draft).toMatchObject({
        fileName: expect.stringMatching(name),
        mimeType,
      });
    },
  );

  test('arrive as their original bytes', async () => {
    const devices = await pairedDevices();
    const {sender, recipient} = devices;
    await sender.pick(heic, 'pickMedia');
    sender.draft.send();
    await acceptNextOffer(devices);
    expect(recipient.bytesOf(recipient.latestRecord.localFileUri)).toEqual(
      heic.bytes,
    );
  });
});

describe('text', () => {
  async function sendText(text) {
    const devices = await pairedDevices();
    devices.sender.draft.setText(text);
    devices.sender.draft.pickText();
    await settle();
    devices.sender.draft.send();
    await acceptNextOffer(devices);
    return devices;
  }

  test.each(['字', '🎂'])('of 100,000 × %s arrives whole', async character => {
    const text = character.repeat(100_000);
    const {recipient} = await sendText(text);
    expect(await recipient.receivedFile.readText(recipient.latestRecord)).toBe(
      text,
    );
  });

  test.each([
    [0, 'textEmpty'],
    [100_001, 'textTooLong'],
  ])('of %i characters is refused', async (length, problem) => {
    const {sender} = await pairedDevices();
    sender.draft.setText('字'.repeat(length));
    expect(sender.draft.pickText()).toBe(problem);
  });

  test('is kept when Send confirm is cancelled', async () => {
    const {sender} = await pairedDevices();
    sender.draft.setText('hello');
    sender.draft.pickText();
    await settle();
    sender.draft.discard();
    expect(sender.draft.text).toBe('hello');
  });

  test('that was added after Send confirm opened is kept', async () => {
    const devices = await pairedDevices();
    const {sender} = devices;
    sender.draft.setText('hello');
    sender.draft.pickText();
    await settle();
    sender.draft.setText('hello again');
    sender.draft.send();
    await acceptNextOffer(devices);
    expect(sender.draft.text).toBe('hello again');
  });

  test('is cleared once it has arrived', async () => {
    const {sender} = await sendText('hello');
    expect(sender.draft.text).toBe('');
  });
});

describe('preparing a large pick', () => {
  async function startPreparing() {
    const devices = await pairedDevices();
    await devices.sender.pick(aFile('a.mp4', 7.5 * MIB));
    slowDownReads(devices.sender.files, 10 * SECOND);
    devices.sender.draft.send();
    await elapse(45 * SECOND);
    return devices;
  }

  test('shows its progress', async () => {
    const {sender} = await startPreparing();
    expect(sender.draft.preparedBytes).toBe(3 * MIB);
  });

  test('can be cancelled, and then offers nothing', async () => {
    const {sender, recipient} = await startPreparing();
    sender.draft.discard();
    await elapse(2 * MINUTE);
    expect([sender.draft.problem, recipient.history.records]).toEqual([
      null,
      [],
    ]);
  });

  test("does not use up the offer's 60 s", async () => {
    const {sender, recipient} = await startPreparing();
    await until(() => recipient.transfer.incomingOffer);
    await elapse(59 * SECOND);
    expect(sender.outcome).toBe('offered');
  });

  test('offers nothing to a device that paired in the meantime', async () => {
    const {world, sender, recipient} = await startPreparing();
    recipient.session.disconnect();
    const third = await world.addDevice();
    await pair(third, sender);
    await elapse(2 * MINUTE);
    expect([third.sessionState, third.history.records]).toEqual(['paired', []]);
  });
});

describe('after a send', () => {
  test.each(Object.keys(ENDINGS))(
    'that ended %s, closing the result leaves no copy',
    async ending => {
      const {sender} = await sendUntil(ending);
      sender.draft.closeResult();
      await settle();
      expect(sender.files.paths).toEqual([]);
    },
  );

  test.each(['declined', 'cancelled', 'failed'])(
    'that ended %s, Retry sends it with no second pick',
    async ending => {
      const devices = await sendUntil(ending);
      devices.sender.draft.retry();
      await acceptNextOffer(devices);
      expect(outcomesOf(devices)).toEqual(onBothSides('completed'));
      expect(devices.sender.services.picker.pickFile).toHaveBeenCalledTimes(1);
    },
  );

  test('Retry asks again before it sends to another peer', async () => {
    const {world, sender, recipient} = await sendUntil('declined');
    recipient.session.disconnect();
    const third = await world.addDevice();
    await pair(third, sender);
    sender.draft.retry();
    await settle();
    expect([sender.draft.draft.fileName, third.transfer.incomingOffer]).toEqual(
      ['a.pdf', null],
    );
  });

  test('a new pick replaces the old copy', async () => {
    const {sender} = await sendUntil('declined');
    await sender.pick(aFile('b.pdf'));
    expect(sender.files.paths).toEqual([sender.draft.draft.path]);
  });
});
