import {AppState} from 'react-native';
import {foreground} from '../../src/native/foreground';

function changesFor(...states) {
  const changes = [];
  foreground.subscribe(isActive => changes.push(isActive));
  states.forEach(AppState.addEventListener.mock.lastCall[1]);
  return changes;
}

test('a system prompt on iOS is no absence', () => {
  expect(changesFor('inactive', 'active')).toEqual([]);
});

test('a trip to another app is one absence', () => {
  expect(changesFor('inactive', 'background', 'inactive', 'active')).toEqual([
    false,
    true,
  ]);
});
