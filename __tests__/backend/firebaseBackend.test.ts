import {disableNetwork} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {db, signedInDevice, setUpEmulators} from '../support/emulators';
import {eventually} from '../support/eventually';

setUpEmulators();

const cancel = reason => ({
  type: 'cancel',
  transferId: null,
  payload: {reason},
});

async function openSession() {
  const [host, guest] = await Promise.all([signedInDevice(), signedInDevice()]);
  const {code} = await host.backend.createCode();
  const request = async () =>
    (await guest.backend.resolveCode(code, null)).sessionId;
  return {host, guest, request, sessionId: await request()};
}

function listen({backend}, sessionId) {
  const reasons = [];
  const onRefused = jest.fn();
  const channel = backend.openSignals(sessionId, {
    onSignal: signal => reasons.push(signal.payload.reason),
    onRefused,
  });
  return {channel, reasons, onRefused};
}

async function watch({backend}, sessionIds = []) {
  await backend.watchRequests(({sessionId}) => sessionIds.push(sessionId));
  return sessionIds;
}

test('reports new requests and skips those from before this launch', async () => {
  const {host, request} = await openSession();
  const seen = await watch(host);
  const newId = await request();
  await eventually(() => expect(seen).toEqual([newId]));
});

test('reports a request made during an outage once it watches again', async () => {
  const {host, request} = await openSession();
  const seen = await watch(host);
  await disableNetwork(host.clients.firestore);
  const newId = await request();
  await watch(host, seen);
  expect(seen).toEqual([newId]);
});

test("delivers the peer's earlier signals in the order they were sent", async () => {
  const {host, guest, sessionId} = await openSession();
  const {channel} = listen(guest, sessionId);
  const sent = [...'abcdefgh'];
  await Promise.all(sent.map(reason => channel.send(cancel(reason))));
  const {reasons} = listen(host, sessionId);
  await eventually(() => expect(reasons).toEqual(sent));
});

test("does not echo a device's own signals", async () => {
  const {host, guest, sessionId} = await openSession();
  const {channel, reasons} = listen(guest, sessionId);
  await channel.send(cancel('own'));
  await listen(host, sessionId).channel.send(cancel('peer'));
  await eventually(() => expect(reasons).toEqual(['peer']));
});

test('repeats no signal after the network is restarted', async () => {
  const {host, guest, sessionId} = await openSession();
  const {channel} = listen(guest, sessionId);
  const {reasons} = listen(host, sessionId);
  await watch(host);
  await channel.send(cancel('before'));
  await watch(host);
  await channel.send(cancel('after'));
  await eventually(() => expect(reasons).toEqual(['before', 'after']));
});

test('still sends a signal whose channel is closed at once', async () => {
  const {host, guest, sessionId} = await openSession();
  const {reasons} = listen(guest, sessionId);
  const {channel} = listen(host, sessionId);
  channel.send(cancel('busy'));
  channel.close();
  await eventually(() => expect(reasons).toEqual(['busy']));
});

test('deletes a stored signal', async () => {
  const {guest, sessionId} = await openSession();
  const stored = await listen(guest, sessionId).channel.send(cancel('a'));
  await stored.delete();
  expect((await db.collectionGroup('signals').get()).size).toBe(0);
});

test('says when the rules refuse a listener', async () => {
  const {sessionId} = await openSession();
  const {onRefused} = listen(await signedInDevice(), sessionId);
  await eventually(() => expect(onRefused).toHaveBeenCalled());
});

test('says unreachable when Firestore falls back on its cache', async () => {
  const device = await signedInDevice();
  const onUnreachable = jest.fn();
  await watch(device);
  device.backend.onUnreachable(onUnreachable);
  await disableNetwork(device.clients.firestore);
  await eventually(() => expect(onUnreachable).toHaveBeenCalled());
});

test('does not take a missing function for a missing code', async () => {
  const {backend, clients} = await signedInDevice();
  const server = createServer((_, response) =>
    response.writeHead(404).end(),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  connectFunctionsEmulator(
    clients.functions,
    '127.0.0.1',
    server.address().port,
  );
  const resolving = backend
    .resolveCode('AB23', null)
    .finally(() => server.close());
  await expect(resolving).rejects.toMatchObject({
    problem: 'serviceUnreachable',
  });
});
