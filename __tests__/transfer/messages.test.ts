import fc from 'fast-check';
import {parseTransferMessage} from '../../src/transfer/messages';
import {damagedValue} from '../support/junk';

const transferId = '0b9f6a52-1c3d-4e5f-8a6b-7c8d9e0f1a2b';
const payload = {
  fileName: 'a.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 5,
  sha256: 'a'.repeat(64),
};
const offer = {type: 'offer', transferId, payload};

test('gives an offer without a type, as browsers send, the generic one', () => {
  const parsed = parseTransferMessage({
    ...offer,
    payload: {...payload, mimeType: ''},
  });
  expect(parsed.payload.mimeType).toBe('application/octet-stream');
});

test("reads a later version's reason as an interruption", () => {
  const parsed = parseTransferMessage({
    type: 'cancel',
    transferId,
    payload: {reason: 'solarFlare'},
  });
  expect(parsed.payload.reason).toBe('interrupted');
});

test('gives no offer or a safe one for junk', () => {
  const property = fc.property(damagedValue(offer), junk => {
    const {fileName, sizeBytes, sha256} =
      parseTransferMessage(junk)?.payload ?? payload;
    expect(fileName).toMatch(/^[^./][^/]*$/);
    expect(Number.isInteger(sizeBytes)).toBe(true);
    expect(sha256).toHaveLength(64);
  });
  fc.assert(property, {seed: 6, numRuns: 1000});
});
