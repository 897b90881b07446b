import {acceptNextOffer, pairedDevices, settle} from '../support';

describe('text', () => {
  async function sendText(text) {
    const devices = await pairedDevices();
    devices.sender.draft.setText(text);
    devices.sender.draft.pickText();
    await settle();
    devices.sender.draft.send();
    await acceptNextOffer(devices);
    return devices;
  }

  test.each(['字', '🎂'])('of 100,000 × %s arrives whole', async character => {
    const text = character.repeat(100_000);
    const {recipient} = await sendText(text);
    expect(await recipient.receivedFile.readText(recipient.latestRecord)).toBe(
      text,
    );
  });

  test.each([
    [0, 'textEmpty'],
    [100_001, 'textTooLong'],
  ])('of %i characters is refused', async (length, problem) => {
    const {sender} = await pairedDevices();
    sender.draft.setText('字'.repeat(length));
    expect(sender.draft.pickText()).toBe(problem);
  });

  test('is kept when Send confirm is cancelled', async () => {
    const {sender} = await pairedDevices();
    sender.draft.setText('hello');
    sender.draft.pickText();
    await settle();
    sender.draft.discard();
    expect(sender.draft.text).toBe('hello');
  });

  test('that was added after Send confirm opened is kept', async () => {
    const devices = await pairedDevices();
    const {sender} = devices;
    sender.draft.setText('hello');
    sender.draft.pickText();
    await settle();
    sender.draft.setText('hello again');
    sender.draft.send();
    await acceptNextOffer(devices);
    expect(sender.draft.text).toBe('hello again');
  });

  test('is cleared once it has arrived', async () => {
    const {sender} = await sendText('hello');
    expect(sender.draft.text).toBe('');
  });
});
