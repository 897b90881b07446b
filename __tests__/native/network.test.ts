import NetInfo from '@react-native-community/netinfo';
import {createNetwork} from '../../src/native/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const foreground = {subscribe: jest.fn()};
const wifi = {
  type: 'wifi',
  isInternetReachable: false,
  details: {ipAddress: '203.0.113.20', subnet: '255.255.255.0'},
};

function statesFor(...infos) {
  const states = [];
  createNetwork(foreground).subscribe(state => states.push(state));
  infos.forEach(NetInfo.addEventListener.mock.lastCall[0]);
  return states;
}

test.each([
  ['wifi', {}, true],
  ['ethernet', {ipAddress: null, subnet: null}, true],
  ['vpn', {}, true],
  ['unknown', null, true],
  ['cellular', {}, false],
  ['none', null, false],
])('on %s with the details %j, local is %s', (type, details, isLocal) => {
  expect(statesFor({type, details})).toEqual([{isLocal, subnet: null}]);
});

test('reports the Wi-Fi subnet', () => {
  expect(statesFor(wifi)[0].subnet).toEqual({
    address: '203.0.113.20',
    mask: '255.255.255.0',
  });
});

test('does not repeat a state that has not changed', () => {
  expect(statesFor(wifi, {...wifi, isInternetReachable: null})).toHaveLength(1);
});

test("turns the library's probe of Google off", () => {
  createNetwork(foreground);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('looks again on return to the app', () => {
  createNetwork(foreground);
  foreground.subscribe.mock.lastCall[0](true);
  expect(NetInfo.refresh).toHaveBeenCalled();
});
