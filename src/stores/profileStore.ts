import {createStore} from 'zustand/vanilla';
import type {Appearance, DeviceCard, Services} from '../services';
import {type DeviceProfile, newIdentity, saveProfile} from '../storage';
import {findNameProblem, type NameProblem, tidyDisplayName} from '../utils';
import type {NoticeStore} from './noticeStore';

interface ProfileState {
  profile: DeviceProfile;
  getCard(): DeviceCard;
  rename(name: string): NameProblem | null;
  setAppearance(appearance: Appearance): void;
  /** For when the server holds another secret for this device id. */
  replaceIdentity(): Promise<void>;
}

export type ProfileStore = ReturnType<typeof createProfileStore>;

export function createProfileStore(
  {crypto, device, storage, systemTheme}: Services,
  initialProfile: DeviceProfile,
  notices: NoticeStore,
) {
  systemTheme.follow(initialProfile.appearance);

  return createStore<ProfileState>((set, get) => {
    function update(changes: Partial<DeviceProfile>) {
      const profile = {...get().profile, ...changes};
      set({profile});
      saveProfile(storage, profile).catch(() =>
        notices.getState().show('saveFailed'),
      );
    }

    return {
      profile: initialProfile,

      getCard: () => ({
        displayName: get().profile.displayName,
        platform: device.platform,
      }),

      rename(name) {
        const displayName = tidyDisplayName(name);
        const problem = findNameProblem(displayName);
        if (!problem) {
          update({displayName});
        }
        return problem;
      },

      setAppearance(appearance) {
        systemTheme.follow(appearance);
        update({appearance});
      },

      async replaceIdentity() {
        const profile = {...get().profile, ...newIdentity(crypto)};
        await saveProfile(storage, profile);
        set({profile});
      },
    };
  });
}
