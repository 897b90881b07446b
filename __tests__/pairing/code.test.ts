import {labels} from '../../src/i18n/labels';
import {findCodeProblem, readCodeInput} from '../../src/pairing';

const DEVICE_ID = '3f2b8c1e-5a4d-4e6f-9b7a-0c1d2e3f4a5b';
const inviteMessage = labels.myCode.inviteMessage
  .replace('{{code}}', 'AB23')
  .replace('{{inviteUri}}', `sidepass://pair?c=AB23&d=${DEVICE_ID}`);

test.each([
  'ab23',
  'ａｂ２３',
  'AB 23',
  ' a b-2 3\n',
  'AB\u300023',
  '\u200bAB23',
  '配對碼：AB23。',
  inviteMessage,
])('reads %j as AB23', text => {
  expect(readCodeInput(text).code).toBe('AB23');
});

test('reads the code from an invite message that has lost its link', () => {
  const [firstLine] = inviteMessage.split('\n');
  expect(readCodeInput(firstLine).code).toBe('AB23');
});

test('takes the device from a pasted invite', () => {
  expect(readCodeInput(inviteMessage).deviceId).toBe(DEVICE_ID);
});

test.each(['OB23', 'AI23', 'AB03', 'AB21', 'O'])(
  'finds a character that codes never contain in %s',
  code => {
    expect(findCodeProblem(code)).toBe('confusableCharacter');
  },
);

test.each(['', 'AB2', 'AB234'])('finds the wrong length in %j', code => {
  expect(findCodeProblem(code)).toBe('wrongCodeLength');
});
