/* eslint-env browser */
// A one-lane peer written from docs/protocol.md. It shares no code with the app.

const PAYLOAD_BYTES = 65516;
const FRAMES_IN_FLIGHT = 4;
const WRITE_WINDOW_BYTES = 8 * 1024 * 1024;

const toHex = bytes =>
  Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
const sha256 = async bytes =>
  toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));

const connection = new RTCPeerConnection({iceServers: []});
const lane = connection.createDataChannel('sidepass', {
  negotiated: true,
  id: 0,
});
const laneOpened = new Promise(resolve => (lane.onopen = resolve));
const inbox = [];
let wake = () => {};

window.deliver = message => {
  inbox.push(message);
  wake();
};
lane.binaryType = 'arraybuffer';
lane.onmessage = ({data}) =>
  window.deliver(
    typeof data === 'string' ? JSON.parse(data) : {type: 'frame', data},
  );

async function take(type) {
  const find = () => inbox.findIndex(message => message.type === type);
  while (find() < 0) {
    await new Promise(resolve => (wake = resolve));
  }
  return inbox.splice(find(), 1)[0];
}

const signal = (type, transferId, payload) =>
  window.sendSignal({type, transferId, payload});
const sendOverLink = (type, transferId, payload) =>
  lane.send(JSON.stringify({type, transferId, payload}));

async function introduceSelf(description) {
  const candidates = [];
  const gathered = new Promise(resolve => {
    connection.onicecandidate = ({candidate}) =>
      candidate ? candidates.push(candidate.candidate) : resolve();
  });
  await connection.setLocalDescription(description);
  await signal('hello', null, {
    version: 1,
    name: 'Browser',
    platform: 'web',
    attempt: 1,
    descriptions: [description.sdp],
  });
  await gathered;
  await signal('candidate', null, {
    attempt: 1,
    candidates: [candidates.join('\n')],
  });
}

/** Resolves with the check number. */
window.pair = async role => {
  if (role === 'guest') {
    await introduceSelf(await connection.createOffer());
  }
  const [sdp] = (await take('hello')).payload.descriptions;
  await connection.setRemoteDescription({
    type: role === 'guest' ? 'answer' : 'offer',
    sdp,
  });
  if (role === 'host') {
    await introduceSelf(await connection.createAnswer());
  }
  for (const candidate of (await take('candidate')).payload.candidates[0].split(
    '\n',
  )) {
    await connection.addIceCandidate({candidate, sdpMLineIndex: 0});
  }
  await laneOpened;

  const fingerprints = [sdp, connection.localDescription.sdp].map(text =>
    /^a=fingerprint:\S+ (\S+)/m.exec(text)[1].toUpperCase(),
  );
  const hash = await sha256(
    new TextEncoder().encode(fingerprints.sort().join('\n')),
  );
  return String(parseInt(hash.slice(0, 8), 16) % 10000).padStart(4, '0');
};

/** Resolves with the SHA-256 of what arrived. */
window.receiveFile = async () => {
  const {transferId, payload: offer} = await take('offer');
  const file = new Uint8Array(offer.sizeBytes);
  await signal('accept', transferId, {});
  for (let written = 0; written < file.length; ) {
    const {data} = await take('frame');
    const offset = new DataView(data).getUint32(16);
    sendOverLink('ack', transferId, {offset});
    file.set(new Uint8Array(data, 20), offset);
    written = offset + data.byteLength - 20;
    sendOverLink('written', transferId, {offset: written});
  }
  const hash = await sha256(file);
  await (hash === offer.sha256
    ? signal('done', transferId, {})
    : signal('cancel', transferId, {reason: 'integrity'}));
  return hash;
};

window.sendFile = async (url, fileName) => {
  const file = new Uint8Array(await (await fetch(url)).arrayBuffer());
  const transferId = crypto.randomUUID();
  const idBytes = transferId
    .match(/[0-9a-f]{2}/g)
    .map(pair => parseInt(pair, 16));
  await signal('offer', transferId, {
    fileName,
    mimeType: '',
    sizeBytes: file.length,
    sha256: await sha256(file),
  });
  await take('accept');

  let written = 0;
  for (let offset = 0; offset < file.length; offset += PAYLOAD_BYTES) {
    if (offset >= FRAMES_IN_FLIGHT * PAYLOAD_BYTES) {
      await take('ack');
    }
    while (offset + PAYLOAD_BYTES > written + WRITE_WINDOW_BYTES) {
      written = (await take('written')).payload.offset;
    }
    const payload = file.subarray(offset, offset + PAYLOAD_BYTES);
    const frame = new Uint8Array(20 + payload.length);
    frame.set(idBytes);
    new DataView(frame.buffer).setUint32(16, offset);
    frame.set(payload, 20);
    lane.send(frame);
  }
  await take('done');
};
