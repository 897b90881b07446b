// What debug builds load: the real adapters, with the emulators as back end.
import {AppRegistry, NativeModules} from 'react-native';
import {name} from '../../app.json';
import {openFirebaseOnPhone} from '../../src/backend/openFirebaseOnPhone';
import {createApp} from '../../src/createApp';
import {createNativeServices} from '../../src/native';
import {createEmulatedBackend, emulatorSettings} from '../emulators';
import {metroHostOf} from './metroHostOf';

const App = createApp(() => {
  const native = createNativeServices();
  const host = metroHostOf(NativeModules.SourceCode.getConstants().scriptURL);
  const firebase = openFirebaseOnPhone(emulatorSettings, native.storage);
  return {...native, backend: createEmulatedBackend(firebase, host)};
});

AppRegistry.registerComponent(name, () => App);
