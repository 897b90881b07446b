import React, {createContext, useContext} from 'react';
import {type StoreApi, useStore} from 'zustand';
import type {Services} from '../services';
import type {Stores} from './createStores';

export interface RunningApp {
  services: Services;
  stores: Stores;
}

const AppContext = createContext<RunningApp | null>(null);

export const StoresProvider: React.FC<
  React.PropsWithChildren<{app: RunningApp}>
> = ({app, children}) => (
  <AppContext.Provider value={app}>{children}</AppContext.Provider>
);

function useApp(): RunningApp {
  const app = useContext(AppContext);
  if (!app) {
    throw new Error('This component needs a StoresProvider above it.');
  }
  return app;
}

export function useServices(): Services {
  return useApp().services;
}

function hookFor<State>(choose: (stores: Stores) => StoreApi<State>) {
  return function useSelection<Selected>(select: (state: State) => Selected) {
    return useStore(choose(useApp().stores), select);
  };
}

export const useCameraStore = hookFor(stores => stores.camera);
export const useCodeStore = hookFor(stores => stores.code);
export const useConnectionStore = hookFor(stores => stores.connection);
export const useDraftStore = hookFor(stores => stores.draft);
export const useHistoryStore = hookFor(stores => stores.history);
export const useNearbyStore = hookFor(stores => stores.nearby);
export const useNoticeStore = hookFor(stores => stores.notices);
export const useProfileStore = hookFor(stores => stores.profile);
export const useReceivedFileStore = hookFor(stores => stores.receivedFile);
export const useSessionStore = hookFor(stores => stores.session);
export const useSheetStore = hookFor(stores => stores.sheet);
export const useTransferStore = hookFor(stores => stores.transfer);
