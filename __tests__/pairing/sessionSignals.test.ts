import fc from 'fast-check';
import {parseSessionSignal} from '../../src/pairing/sessionSignals';
import {damagedValue} from '../support/junk';

const payload = {
  version: 1,
  name: 'Web',
  platform: 'web',
  attempt: 1,
  descriptions: ['v=0'],
};
const hello = {type: 'hello', transferId: null, payload};

test('ignores payload keys that it does not know', () => {
  expect(
    parseSessionSignal({...hello, payload: {...payload, colour: 'red'}}),
  ).toEqual(hello);
});

test('recognises a hello of another version, whatever else it holds', () => {
  expect(parseSessionSignal({...hello, payload: {version: 2}})).toEqual({
    type: 'otherVersion',
  });
});

test('gives no hello or a well-formed one for junk', () => {
  const property = fc.property(damagedValue(hello), junk => {
    const {attempt, descriptions, name} =
      parseSessionSignal(junk)?.payload ?? payload;
    expect(Number.isInteger(attempt) && attempt >= 0).toBe(true);
    expect(descriptions).toEqual(descriptions.map(String));
    expect(name).toMatch(/^.{1,32}$/u);
  });
  fc.assert(property, {seed: 3, numRuns: 1000});
});
