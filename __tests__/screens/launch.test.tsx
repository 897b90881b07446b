import {render, screen} from '@testing-library/react-native';
import React from 'react';
import {StatusBar} from 'react-native';
import {requireSettings} from '../../src/backend/settings';
import {createApp} from '../../src/createApp';
import version1 from '../storage/version1.json';
import {World} from '../support';
import {happen, tap} from '../support/screen';
import {TestDevice} from '../support/TestDevice';

function launch(createServices) {
  const App = createApp(createServices);
  render(<App />);
}

function deviceWithDarkProfile() {
  const device = new TestDevice(new World(), {});
  device.storage.items.set('profile', version1.profile);
  return device;
}

test('a release without Firebase settings stops with a message that names the file', async () => {
  const {services} = deviceWithDarkProfile();
  launch(
    () => requireSettings({apiKey: '', projectId: 'p', appId: 'a'}) && services,
  );
  await happen();
  expect(
    screen.getByText(/firebaseSettings\.json has no apiKey/),
  ).toBeOnTheScreen();
});

test('draws nothing until it can draw the stored theme', async () => {
  const {services} = deviceWithDarkProfile();
  launch(() => services);
  expect(screen.queryByText('順手傳')).toBeNull();
  await happen();
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );
});

test('keeps the profile when storage fails once at launch', async () => {
  const {services, storage} = deviceWithDarkProfile();
  jest
    .spyOn(storage, 'getItem')
    .mockRejectedValueOnce(new Error('database is locked'));
  launch(() => services);
  await happen();
  await tap('再試一次');
  expect(screen.getByText('Pixel 9 3F2B')).toBeOnTheScreen();
});
