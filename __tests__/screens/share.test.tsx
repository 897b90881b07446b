import {screen} from '@testing-library/react-native';
import {
  MINUTE,
  pair,
  pairedDevices,
  SECOND,
  twoDevices,
  World,
} from '../support';
import {control, happen, show, tap, typeInto, wait} from '../support/screen';

const drawnCode = () =>
  screen
    .getAllByText(/^[A-Z0-9]$/, {includeHiddenElements: true})
    .map(cell => cell.props.children)
    .join('');

async function showGuest() {
  const devices = await twoDevices();
  await show(devices.guest);
  return devices;
}

describe('the code field', () => {
  test.each(['ab23', 'ａｂ２３', 'AB 23', 'ab234'])(
    'draws %s as AB23',
    async typed => {
      await showGuest();
      typeInto('輸入配對碼', typed);
      expect(drawnCode()).toBe('AB23');
    },
  );

  test('leaves plainly typed text alone, so that no keyboard repeats it', async () => {
    await showGuest();
    typeInto('輸入配對碼', 'ab2');
    expect(screen.getByLabelText('輸入配對碼')).toHaveDisplayValue('ab2');
  });

  test.each(['O', 'i', '0', '1'])(
    'hints at once that codes never contain %s',
    async character => {
      await showGuest();
      typeInto('輸入配對碼', `A${character}`);
      expect(screen.getByText('配對碼不會有 O、I、0 或 1')).toBeOnTheScreen();
    },
  );

  test('pairs from a whole pasted invite message', async () => {
    const {host} = await showGuest();
    typeInto('輸入配對碼', `用「順手傳」和我配對：${host.invite} 謝謝`);
    await tap('配對');
    expect(screen.getByText('已配對')).toBeOnTheScreen();
  });

  test.each([
    ['ZZZZ', '找不到配對碼'],
    ['AB24', '這是這台裝置自己的配對碼'],
    ['AB', '配對碼有 4 個字元'],
  ])('answers %s with %s', async (code, message) => {
    await showGuest();
    typeInto('輸入配對碼', code);
    await tap('配對');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('a request that runs out of time', () => {
  async function requestAndWait(host) {
    typeInto('輸入配對碼', host.liveCode);
    await tap('配對');
    await wait(15 * SECOND);
  }

  test('hints at guest Wi-Fi and VPNs if the link is blocked', async () => {
    const {world, host} = await showGuest();
    world.wifi.cut();
    await requestAndWait(host);
    expect(
      screen.getByText('無法連線到裝置，請使用同一個 Wi-Fi'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/訪客 Wi-Fi 和 VPN/)).toBeOnTheScreen();
  });

  test('asks to have the host open the app, and offers Retry, if nobody answered', async () => {
    const {host} = await showGuest();
    host.services.backend.setReachable(false);
    await requestAndWait(host);
    expect(screen.getByText(/請對方開啟順手傳/)).toBeOnTheScreen();
    expect(control('再試一次')).toBeEnabled();
  });
});

describe('without a connection', () => {
  test.each(['分享我的配對碼', '掃描 QR 碼', '配對'])(
    '%s is disabled',
    async name => {
      await show(await new World().addDevice({hasWifi: false}));
      expect(control(name)).toBeDisabled();
    },
  );

  test('the banner says that the service cannot be reached', async () => {
    const {world} = await showGuest();
    await happen(() => world.server.setDown(true));
    expect(screen.getByText('請將兩台裝置連上同一個 Wi-Fi')).toBeOnTheScreen();
    expect(screen.getByText(/無法連上配對服務/)).toBeOnTheScreen();
  });

  test('the banner goes by itself', async () => {
    const device = await new World().addDevice({hasWifi: false});
    await show(device);
    await happen(() => device.setWifi(true));
    expect(screen.queryByText('請將兩台裝置連上同一個 Wi-Fi')).toBeNull();
  });
});

describe('My code', () => {
  async function openMyCode() {
    const devices = await twoDevices();
    await show(devices.host);
    await tap('分享我的配對碼');
    return devices;
  }

  test('spells the code out for a screen reader', async () => {
    await openMyCode();
    expect(screen.getByLabelText('配對碼 A B 2 3')).toBeOnTheScreen();
  });

  test('counts down to the renewal', async () => {
    await openMyCode();
    await wait(MINUTE);
    expect(screen.getByText(/^8:5\d 後自動更新$/)).toBeOnTheScreen();
  });

  test('shares a message with the code spelled out beside the link', async () => {
    const {host} = await openMyCode();
    await tap('分享邀請連結');
    const [message] = host.services.sharing.shareText.mock.calls[0];
    expect(message.split('\n')).toEqual([
      expect.stringContaining('配對碼 AB23'),
      host.invite,
    ]);
  });

  test('closes when a device pairs', async () => {
    const {host, guest} = await openMyCode();
    await happen(() => pair(guest, host));
    expect(screen.queryByText('我的配對碼')).toBeNull();
  });
});

describe('the nearby list', () => {
  test('says that it is searching, and then that it found nothing', async () => {
    await show(await new World().addDevice());
    expect(screen.getByText('正在尋找…')).toBeOnTheScreen();
    await wait(5 * SECOND);
    expect(screen.getByText('沒有找到其他裝置')).toBeOnTheScreen();
  });

  test('offers Settings when the permission is denied', async () => {
    const device = await new World().addDevice({}, ({services}) =>
      services.discovery.isAllowed.mockResolvedValue(false),
    );
    await show(device);
    await tap('前往系統設定');
    expect(device.services.links.openSettings).toHaveBeenCalled();
  });
});

test('an invite link opened while paired asks before leaving the peer', async () => {
  const {world, guest} = await pairedDevices();
  const third = await world.addDevice({name: 'Third'});
  await show(guest);
  await happen(() => guest.events.emit('link', third.invite));
  expect(guest.peerName).toBe('Host');
  await tap('改用新裝置');
  expect(guest.peerName).toBe('Third');
});

test.each([
  [true, 'granted', 1],
  [true, 'askable', 1],
  [true, 'denied', 0],
  [false, 'granted', 0],
])(
  'a desktop with camera %s and permission %s has %i Scan buttons',
  async (isPresent, permission, count) => {
    const desktop = await new World().addDevice(
      {platform: 'desktop'},
      ({services: {camera}}) => {
        camera.isPresent.mockResolvedValue(isPresent);
        camera.getPermission.mockResolvedValue(permission);
      },
    );
    await show(desktop);
    expect(screen.queryAllByRole('button', {name: '掃描 QR 碼'})).toHaveLength(
      count,
    );
  },
);

test('an expired link opened on another tab shows its error', async () => {
  const {host, guest} = await showGuest();
  await tap('設定');
  await happen(
    () => guest.events.emit('link', host.invite.replace('AB23', 'ZZZZ')),
    0,
  );
  expect(screen.getByText('找不到配對碼')).toBeOnTheScreen();
});
