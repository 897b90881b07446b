// The part of the W3C API that react-native-webrtc and browsers share.

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface DataChannel {
  readonly readyState: string;
  binaryType: string;
  send(data: string | ArrayBuffer): void;
  addEventListener(type: 'open' | 'close', listener: () => void): void;
  /** On iOS, `data` is null for text that is not valid UTF-8. */
  addEventListener(
    type: 'message',
    listener: (event: {data: string | ArrayBuffer | null}) => void,
  ): void;
}

export interface PeerConnection {
  readonly connectionState: string;
  createDataChannel(
    label: string,
    options: {negotiated: true; id: number},
  ): DataChannel;
  createOffer(): Promise<{sdp?: string}>;
  createAnswer(): Promise<{sdp?: string}>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: {
    candidate: string;
    sdpMLineIndex: number;
  }): Promise<void>;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(
    type: 'icecandidate',
    listener: (event: {candidate: {candidate: string} | null}) => void,
  ): void;
  close(): void;
}

export interface WebRtc {
  /** With no ICE servers: the link never leaves the local network. */
  createConnection(): PeerConnection;
}
