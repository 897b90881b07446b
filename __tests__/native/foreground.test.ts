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

test.each([
  [['inactive', 'active'], 1],
  [['inactive', 'background', 'active'], 0],
])('the states %j uncover the app %i times', (states, times) => {
  const listener = jest.fn();
  foreground.onUncovered(listener);
  states.forEach(AppState.addEventListener.mock.lastCall[1]);
  expect(listener).toHaveBeenCalledTimes(times);
});
