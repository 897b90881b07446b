import {setImmediate} from 'node:timers/promises';
import {DeviceEventEmitter, NativeModules} from 'react-native';

// The library's own JavaScript runs here, over a fake of its native module.
const native = {
  scan: jest.fn(),
  stop: jest.fn(),
  checkLocalNetworkAccess: jest.fn(),
  registerService: jest.fn(async (type, protocol, domain, name) => ({
    name: `${name} (2)`,
  })),
  unregisterService: jest.fn(async () => null),
};
NativeModules.RNZeroconf = native;
const {createDiscovery} = require('../../src/native/discovery');

function browse() {
  const listener = {onFound: jest.fn(), onLost: jest.fn(), onDenied: jest.fn()};
  return {...listener, stop: createDiscovery().browse(listener)};
}

async function publishInTurn(...names) {
  const discovery = createDiscovery();
  names.forEach(name => discovery.publish({name, txt: {}}));
  await setImmediate();
  return native.registerService.mock.calls.map(call => call[3]);
}

test.each([
  ['granted', true],
  ['unknown', true],
  ['denied', false],
])('reads the permission "%s" as %s', async (access, isAllowed) => {
  native.checkLocalNetworkAccess.mockResolvedValue(access);
  expect(await createDiscovery().isAllowed()).toBe(isAllowed);
});

test('does not take a failed check for a denial', async () => {
  native.checkLocalNetworkAccess.mockRejectedValue(new Error('EXCEPTION'));
  expect(await createDiscovery().isAllowed()).toBe(true);
});

test.each([
  [['fe80::1', '192.168.1.7'], '192.168.1.7'],
  [[], null],
  [undefined, null],
])('reports a service at %j as at %s', (addresses, address) => {
  const {onFound} = browse();
  DeviceEventEmitter.emit('RNZeroconfResolved', {
    name: 'a',
    addresses,
    txt: {},
  });
  expect(onFound).toHaveBeenCalledWith(
    expect.objectContaining({name: 'a'}),
    address,
  );
});

test.each([
  [-65570, 1],
  ['TIMEOUT', 0],
])('reports the error %s as a denial %i times', (code, times) => {
  const {onDenied} = browse();
  DeviceEventEmitter.emit('RNZeroconfError', {code, message: 'failed'});
  expect(onDenied).toHaveBeenCalledTimes(times);
});

test('reports nothing once it has stopped', () => {
  const {onLost, stop} = browse();
  stop();
  DeviceEventEmitter.emit('RNZeroconfRemove', {name: 'a'});
  expect(onLost).not.toHaveBeenCalled();
});

test('withdraws the old record under the name that the system gave it', async () => {
  await publishInTurn('old', 'new');
  expect(native.unregisterService.mock.calls).toEqual([['old (2)']]);
});

test.each(['registerService', 'unregisterService'])(
  'publishes the next record after %s fails',
  async method => {
    native[method].mockRejectedValueOnce(new Error('failed'));
    expect(await publishInTurn('old', 'new')).toEqual(['old', 'new']);
  },
);
