export type Unsubscribe = () => void;

export interface Foreground {
  isActive(): boolean;
  /** Called on changes only. */
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
  /** On iOS, a system prompt covers the app without sending it away. */
  isCovered(): boolean;
  onUncovered(listener: () => void): Unsubscribe;
}

export interface Subnet {
  address: string;
  mask: string;
}

export interface NetworkState {
  /** False on cellular and with no network. Ethernet and VPNs count as local. */
  isLocal: boolean;
  subnet: Subnet | null;
}

export interface Network {
  /** Reports the present state soon after subscribing, then each change. */
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

export interface Links {
  /** Reports the link that launched the app, then each one that follows. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  open(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export type Appearance = 'system' | 'light' | 'dark';

export interface SystemTheme {
  /** Makes the keyboard, pickers and share sheet match the app. */
  follow(appearance: Appearance): void;
}

export interface WakeLock {
  setHeld(isHeld: boolean): void;
}
