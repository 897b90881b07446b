import {act, fireEvent, render, screen} from '@testing-library/react-native';
import React from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import '../../src/i18n';
import {AppShell} from '../../src/screens/AppShell';
import {StoresProvider} from '../../src/stores';
import {elapse, SECOND} from './clock';

/** Lets something happen outside the screen, and then some time pass. */
export async function happen(action = () => {}, ms = SECOND) {
  await act(async () => {
    await action();
    await elapse(ms);
  });
  // What has just appeared ignores taps for a moment.
  await act(() => elapse(SECOND / 2));
}

export const wait = ms => happen(undefined, ms);

export function show({services, stores}) {
  render(
    <StoresProvider app={{services, stores}}>
      <GestureHandlerRootView>
        <AppShell />
      </GestureHandlerRootView>
    </StoresProvider>,
  );
  return happen();
}

export const control = (name, role = 'button') =>
  screen.getByRole(role, {name});

export function tap(name, role) {
  fireEvent.press(control(name, role));
  return happen();
}

export function typeInto(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
}
