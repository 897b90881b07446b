import {screen} from '@testing-library/react-native';
import {StatusBar} from 'react-native';
import {World} from '../support';
import {show, tap, typeInto} from '../support/screen';

async function showTab(tab, options) {
  const device = await new World().addDevice(options);
  await show(device);
  await tap(tab);
  return device;
}

async function renameTo(name) {
  await tap(/^編輯裝置名稱/);
  typeInto('裝置名稱', name);
  await tap('儲存');
}

test.each(['分享', '設定'])('renames the device from the %s tab', async tab => {
  await showTab(tab);
  await renameTo('客廳的 iPad');
  expect(screen.getByText('客廳的 iPad')).toBeOnTheScreen();
});

test('refuses a name of spaces with a message', async () => {
  await showTab('設定');
  await renameTo('   ');
  expect(screen.getByText('名稱不能空白')).toBeOnTheScreen();
});

test('the status bar follows the chosen theme', async () => {
  await showTab('設定');
  await tap('深色', 'radio');
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );
});

test("the system's sheets and keyboard follow the chosen theme", async () => {
  const {services} = await showTab('設定');
  await tap('深色', 'radio');
  expect(services.systemTheme.follow).toHaveBeenLastCalledWith('dark');
});

test.each(['1.2.3', '下載 › Sidepass'])(
  'About shows %s on Android',
  async text => {
    await showTab('設定', {system: 'android'});
    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('About says what the server sees', async () => {
  await showTab('設定');
  await tap('隱私權');
  expect(screen.getByText('伺服器會看到什麼')).toBeOnTheScreen();
});
