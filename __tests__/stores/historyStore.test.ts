import {MIB} from '../../src/utils';
import {
  aFile,
  offerFile,
  pair,
  pairedDevices,
  restart,
  transferFile,
  transferUpTo,
  World,
} from '../support';

async function receivedOneFile(options) {
  const devices = await pairedDevices(options);
  await transferFile(devices, aFile('a.pdf'));
  return {...devices, record: devices.recipient.latestRecord};
}

test('lists records newest first after a restart with no network', async () => {
  const devices = await receivedOneFile();
  await transferFile(devices, aFile('b.pdf'));
  devices.recipient.hasWifi = false;
  await restart(devices.recipient);
  expect(
    devices.recipient.history.records.map(({fileName}) => fileName),
  ).toEqual(['b.pdf', 'a.pdf']);
});

test('writes a record when its state changes, and never on progress', async () => {
  const devices = await pairedDevices();
  const setItem = jest.spyOn(devices.recipient.storage, 'setItem');
  await transferFile(devices, aFile('a.mp4', 20 * MIB));
  const states = setItem.mock.calls.map(
    ([, text]) => JSON.parse(text).record.state,
  );
  expect(states).toEqual([
    'offered',
    'accepted',
    'transferring',
    'verifying',
    'completed',
  ]);
});

test('does not hold up going online while it loads', async () => {
  const device = await new World().addDevice({}, ({storage}) => {
    storage.getAllKeys = () => new Promise(() => {});
  });
  expect([device.history.status, device.connection.status]).toEqual([
    'loading',
    'online',
  ]);
});

describe('when the app is killed half-way through a.mp4', () => {
  async function killHalfWay(side) {
    const devices = await pairedDevices();
    await transferUpTo(devices, aFile('a.mp4', 20 * MIB), 0.5);
    await restart(devices[side]);
    return devices[side];
  }

  test.each(['sender', 'recipient'])(
    "the %s's next launch says interrupted",
    async side => {
      expect((await killHalfWay(side)).outcome).toBe('failed: interrupted');
    },
  );

  test.each(['sender', 'recipient'])(
    "the %s's next launch frees the bytes",
    async side => {
      expect((await killHalfWay(side)).files.paths).toEqual([]);
    },
  );
});

describe('deleting', () => {
  test('a record alone keeps its file', async () => {
    const {recipient, record} = await receivedOneFile();
    await recipient.history.deleteRecord(record.id);
    await restart(recipient);
    expect([recipient.history.records, recipient.files.paths]).toEqual([
      [],
      ['/received/a.pdf'],
    ]);
  });

  test('a record with its file removes both', async () => {
    const {recipient, record} = await receivedOneFile();
    await recipient.history.deleteRecordAndFile(record.id);
    expect([recipient.history.records, recipient.files.paths]).toEqual([
      [],
      [],
    ]);
  });

  test('a record whose file is already missing still works', async () => {
    const {recipient, record} = await receivedOneFile();
    await recipient.files.delete('/received/a.pdf');
    await recipient.history.deleteRecordAndFile(record.id);
    expect(recipient.history.records).toEqual([]);
  });

  test('keeps the record, and says so, if its file cannot be deleted', async () => {
    const {recipient, record} = await receivedOneFile();
    jest
      .spyOn(recipient.files, 'delete')
      .mockRejectedValue(new Error('EACCES'));
    await recipient.history.deleteRecordAndFile(record.id);
    expect([recipient.history.records, recipient.notices.shown.notice]).toEqual(
      [[record], 'deleteFailed'],
    );
  });

  test('is refused for a transfer that has not ended', async () => {
    const devices = await pairedDevices();
    await offerFile(devices, aFile());
    await devices.sender.history.deleteRecord(devices.sender.latestRecord.id);
    expect(devices.sender.outcome).toBe('offered');
  });

  test('an old row spares a newer file of the same name', async () => {
    const devices = await receivedOneFile();
    const {recipient, record: oldRecord} = devices;
    await recipient.files.delete('/received/a.pdf');
    await transferFile(devices, aFile('a.pdf', 2000));
    await restart(recipient);
    await recipient.history.deleteRecordAndFile(oldRecord.id);
    expect(recipient.files.paths).toEqual(['/received/a.pdf']);
  });
});

describe('after the documents folder has moved', () => {
  async function moveFolder() {
    const {recipient, record} = await receivedOneFile();
    await recipient.kill();
    await recipient.files.delete('/received/a.pdf');
    await recipient.files.create('/moved/a.pdf');
    recipient.files.receivedFolder = '/moved';
    await recipient.launch();
    await recipient.history.load();
    return {recipient, record};
  }

  test('an old row still shares its file', async () => {
    const {recipient} = await moveFolder();
    await recipient.receivedFile.saveOrShare(recipient.latestRecord);
    expect(recipient.services.sharing.shareFile).toHaveBeenCalledWith({
      path: '/moved/a.pdf',
      name: 'a.pdf',
      mimeType: 'application/pdf',
    });
  });

  test('an old row still deletes its file', async () => {
    const {recipient, record} = await moveFolder();
    await recipient.history.deleteRecordAndFile(record.id);
    expect(recipient.files.paths).toEqual([]);
  });
});

describe('save or share', () => {
  test('exports to a chosen place on desktop', async () => {
    const {recipient, record} = await receivedOneFile({platform: 'desktop'});
    await recipient.receivedFile.saveOrShare(record);
    expect(recipient.services.sharing.exportFile).toHaveBeenCalledWith(
      expect.objectContaining({name: 'a.pdf'}),
    );
  });

  test('says so when the file has gone', async () => {
    const {recipient, record} = await receivedOneFile();
    await recipient.files.delete('/received/a.pdf');
    await recipient.receivedFile.saveOrShare(record);
    expect(recipient.notices.shown).toEqual({notice: 'fileMissing'});
  });
});

test('an old row spares a newer file that arrived while history was unreadable', async () => {
  const devices = await receivedOneFile();
  const {sender, recipient, record: oldRecord} = devices;
  await recipient.kill();
  await recipient.files.delete('/received/a.pdf');
  jest
    .spyOn(recipient.storage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('database is locked'));
  await recipient.launch();
  await pair(recipient, sender);
  await transferFile(devices, aFile('a.pdf'));
  await recipient.history.load();
  await recipient.history.deleteRecordAndFile(oldRecord.id);
  expect(recipient.files.paths).toEqual(['/received/a.pdf']);
});
