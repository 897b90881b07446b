import {parse as uuidToBytes} from 'uuid';
import {KIB} from '../utils';

// A frame is the transfer's UUID, a big-endian 32-bit offset, then the payload.
const ID_BYTES = 16;
const HEADER_BYTES = ID_BYTES + 4;
const MAX_FRAME_BYTES = 64 * KIB;

/** Every frame but a file's last carries exactly this much. */
export const PAYLOAD_BYTES = MAX_FRAME_BYTES - HEADER_BYTES;

export interface Frame {
  offset: number;
  payload: Uint8Array;
}

export function encodeFrame(transferId: string, frame: Frame): ArrayBuffer {
  const bytes = new Uint8Array(HEADER_BYTES + frame.payload.length);
  bytes.set(uuidToBytes(transferId));
  new DataView(bytes.buffer).setUint32(ID_BYTES, frame.offset);
  bytes.set(frame.payload, HEADER_BYTES);
  return bytes.buffer;
}

/** Gives null for anything that is not a frame of this transfer. */
export function decodeFrame(
  transferId: string,
  data: ArrayBuffer,
): Frame | null {
  if (data.byteLength <= HEADER_BYTES || data.byteLength > MAX_FRAME_BYTES) {
    return null;
  }
  const bytes = new Uint8Array(data);
  if (uuidToBytes(transferId).some((byte, index) => byte !== bytes[index])) {
    return null;
  }
  return {
    offset: new DataView(data).getUint32(ID_BYTES),
    payload: bytes.subarray(HEADER_BYTES),
  };
}

/** Frames lie on a fixed grid, so they can neither overlap nor multiply. */
export function fitsFile({offset, payload}: Frame, sizeBytes: number): boolean {
  return (
    offset % PAYLOAD_BYTES === 0 &&
    payload.length === Math.min(PAYLOAD_BYTES, sizeBytes - offset)
  );
}
