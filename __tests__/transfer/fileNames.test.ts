import fc from 'fast-check';
import {MemoryFileStore} from '../../dev/standIns/MemoryFileStore';
import {
  moveToReceived,
  newStagingName,
  repairFileName,
  isStagingName,
} from '../../src/transfer';

async function saveAll(offeredNames, files = new MemoryFileStore()) {
  const savedNames = [];
  for (const offered of offeredNames) {
    await files.create('/staging/file');
    savedNames.push(
      await moveToReceived(files, '/staging/file', repairFileName(offered)),
    );
  }
  return savedNames;
}

test.each([
  ['截圖 09:41:07.png', '截圖 09_41_07.png'],
  ['生日🎂|ñ.jpg', '生日🎂_ñ.jpg'],
  ['會議：記錄.txt', '會議：記錄.txt'],
  ['100% #1 👨‍👩‍👧.txt', '100% #1 👨‍👩‍👧.txt'],
  ['../../a.txt', '_.._a.txt'],
  ['C:\\x\\a.txt', 'C__x_a.txt'],
  ['..', 'file'],
  ['.notes', 'notes'],
  ['\u200b.notes', 'notes'],
  ['', 'file'],
  ['a\0b\n.txt', 'a_b_.txt'],
  ['photo\u202egpj.apk', 'photo_gpj.apk'],
  ['half\ud83c.txt', 'half_.txt'],
  [' a.txt. ', 'a.txt'],
])('saves %j as %j', async (offered, saved) => {
  expect(await saveAll([offered])).toEqual([saved]);
});

test.each([
  ['a.png', 'a.png', 'a (2).png'],
  ['backup.tar.gz', 'backup.tar.gz', 'backup (2).tar.gz'],
  ['README', 'README', 'README (2)'],
  ['Scan.pdf', 'scan.pdf', 'scan (2).pdf'],
  ['caf\u00e9.txt', 'cafe\u0301.txt', 'caf\u00e9 (2).txt'],
])('with %j present, saves %j as %j', async (present, offered, saved) => {
  expect(await saveAll([present, offered])).toEqual([present, saved]);
});

test('shortens a long name without splitting a character or losing its extension', async () => {
  const name = `${'檔'.repeat(100)}.pdf`;
  expect(await saveAll([name, name])).toEqual([
    `${'檔'.repeat(83)}.pdf`,
    `${'檔'.repeat(82)} (2).pdf`,
  ]);
});

test('never saves under a name that the next launch would sweep away', async () => {
  const [saved] = await saveAll([newStagingName()]);
  expect(isStagingName(saved)).toBe(false);
});

test('spares a file from an earlier install, which Android does not list', async () => {
  const files = new MemoryFileStore();
  await files.create('/received/a.png');
  files.list = async () => [];
  expect(await saveAll(['a.png'], files)).toEqual(['a (2).png']);
});

test('takes the next name when Android refuses a free one', async () => {
  const files = new MemoryFileStore();
  jest.spyOn(files, 'move').mockRejectedValueOnce(new Error('EEXIST'));
  expect(await saveAll(['a.png'], files)).toEqual(['a (2).png']);
});

test('gives up on a folder that refuses every name', async () => {
  const files = new MemoryFileStore();
  jest.spyOn(files, 'move').mockRejectedValue(new Error('EACCES'));
  await expect(saveAll(['a.png'], files)).rejects.toThrow('EACCES');
});

test('any offered name gives one visible file in the folder, and replaces none', async () => {
  const awkward = fc.constantFrom(
    '.',
    '..',
    '/',
    '\\',
    ' ',
    ':',
    '\0',
    '\u202e',
    '\u200b',
    '\ud83c',
    '\u0301',
    'a',
    'A',
    '.tar.gz',
    '檔'.repeat(50),
    ' '.repeat(250),
  );
  const anyName = fc
    .array(fc.oneof(awkward, fc.string({unit: 'binary'})))
    .map(parts => parts.join(''));

  const property = fc.asyncProperty(anyName, async name => {
    const files = new MemoryFileStore();
    await saveAll([name, name, name.toUpperCase()], files);
    const saved = await files.list('/received');

    expect(
      new Set(saved.map(each => each.normalize().toLowerCase())).size,
    ).toBe(3);
    for (const each of saved) {
      expect(each).not.toMatch(
        /^$|^[.\s\u200b]|[.\s]$|["*/:<>?\\|\p{Cc}\p{Cs}\u202e]/u,
      );
      expect(Buffer.byteLength(each)).toBeLessThanOrEqual(255);
    }
  });
  await fc.assert(property, {seed: 4, numRuns: 1000});
});
