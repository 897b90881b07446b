import {deleteDoc, getDoc, getDocs, setDoc} from 'firebase/firestore';
import {
  docAs,
  setUpRules,
  verdictOn,
  writeAsServer,
} from '../support/firestoreRules';

setUpRules();

describe.each([
  'secrets/host',
  'codes/AB23',
  'codePointers/host',
  'counters/host',
])('%s, even for the device that it is about', path => {
  test.each([
    ['read', getDoc],
    ['listed', ref => getDocs(ref.parent)],
    ['written', ref => setDoc(ref, {deviceId: 'host'})],
    ['deleted', deleteDoc],
  ])('cannot be %s', async (_, access) => {
    await writeAsServer(path, {deviceId: 'host'});
    expect(await verdictOn(access(docAs('host', path)))).toBe('denied');
  });
});
