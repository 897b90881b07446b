import type {ComponentType} from 'react';

export interface ScannerViewProps {
  /** Called for every frame that shows a QR code. */
  onScan(text: string): void;
  onError(): void;
}

export interface Camera {
  isPresent(): Promise<boolean>;
  /** Never prompts. */
  getPermission(): Promise<'granted' | 'askable' | 'denied'>;
  requestPermission(): Promise<boolean>;
  /** Fills its parent. Frames are decoded in memory and never kept. */
  ScannerView: ComponentType<ScannerViewProps>;
}
