// patches/ points this library's base64 at native code. In JavaScript it
// would hold a transfer to about 10 MiB/s.
import {RTCPeerConnection} from 'react-native-webrtc';
import type {WebRtc} from '../services';

export const webRtc: WebRtc = {
  createConnection: () => new RTCPeerConnection({iceServers: []}),
};
