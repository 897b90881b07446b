import {
  aFile,
  acceptNextOffer,
  elapse,
  MINUTE,
  onBothSides,
  outcomesOf,
  pairedDevices,
  settle,
  sleep,
} from '../support';

const hugeFile = size => ({
  name: 'a.mp4',
  mimeType: 'video/mp4',
  bytes: {length: size},
});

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
