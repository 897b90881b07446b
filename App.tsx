import settings from './firebaseSettings.json';
import {createFirebaseBackend, requireSettings} from './src/backend';
import {openFirebaseOnPhone} from './src/backend/openFirebaseOnPhone';
import {createApp} from './src/createApp';
import {createNativeServices} from './src/native';

export default createApp(() => {
  const native = createNativeServices();
  const firebase = openFirebaseOnPhone(
    requireSettings(settings),
    native.storage,
  );
  return {...native, backend: createFirebaseBackend(firebase)};
});
