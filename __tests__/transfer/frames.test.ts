import fc from 'fast-check';
import {
  decodeFrame,
  encodeFrame,
  PAYLOAD_BYTES,
} from '../../src/transfer/frames';

const ID = '0b9f6a52-1c3d-4e5f-8a6b-7c8d9e0f1a2b';
const ID_HEX = ID.replaceAll('-', '');
const frame = {offset: 65_516, payload: Uint8Array.of(7, 8)};

test('lays a frame out as id, big-endian offset and payload', () => {
  expect(Buffer.from(encodeFrame(ID, frame)).toString('hex')).toBe(
    `${ID_HEX}0000ffec0708`,
  );
});

test('keeps a full frame within 64 KiB', () => {
  expect(
    encodeFrame(ID, {offset: 0, payload: new Uint8Array(PAYLOAD_BYTES)})
      .byteLength,
  ).toBe(65_536);
});

test('reads back its own frame', () => {
  expect(decodeFrame(ID, encodeFrame(ID, frame))).toEqual(frame);
});

test("drops another transfer's frame", () => {
  expect(decodeFrame(ID.replace(/b$/, 'c'), encodeFrame(ID, frame))).toBeNull();
});

test('reads junk as nothing, or as exactly the bytes that it holds', () => {
  const start = fc
    .nat(20)
    .map(length => Buffer.from(ID_HEX, 'hex').subarray(0, length));
  const property = fc.property(
    start,
    fc.uint8Array({maxLength: 40}),
    (head, rest) => {
      const junk = Uint8Array.from([...head, ...rest]);
      const decoded = decodeFrame(ID, junk.buffer);
      expect(decoded ? new Uint8Array(encodeFrame(ID, decoded)) : junk).toEqual(
        junk,
      );
    },
  );
  fc.assert(property, {seed: 5, numRuns: 1000});
});
