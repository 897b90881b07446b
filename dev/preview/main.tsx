import React from 'react';
import {createRoot} from 'react-dom/client';
import {createApp} from '../../src/createApp';
import {createPreviewServices} from './createPreviewServices';
import {Stage} from './Stage';

const address = new URLSearchParams(location.search);
const deviceName = address.get('device');
const root = createRoot(document.getElementById('root') as HTMLElement);

if (deviceName) {
  const services = await createPreviewServices(deviceName, address);
  const App = createApp(() => services);
  root.render(<App />);
} else {
  root.render(<Stage />);
}
