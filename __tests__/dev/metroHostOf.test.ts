import {metroHostOf} from '../../dev/phone/metroHostOf';

test("takes the emulators' host from Metro's URL", () => {
  expect(
    metroHostOf('http://192.168.1.20:8081/dev/phone/index.bundle?platform=ios'),
  ).toBe('192.168.1.20');
});

test('says so when the bundle did not come from Metro', () => {
  expect(() => metroHostOf('file:///main.jsbundle')).toThrow(
    'did not come from Metro',
  );
});
