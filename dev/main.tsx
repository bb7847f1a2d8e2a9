import './fonts.css';
import './preview.css';

import { createRoot } from 'react-dom/client';

import { doubleTextSize } from './doubleTextSize';
import { ControlPanel } from './panel/ControlPanel';
import { PhoneFrame } from './PhoneFrame';
import { startPreviewDevice } from './startPreviewDevice';

const device = await startPreviewDevice(location.search);
window.fakeDevice = device;
window.doubleTextSize = doubleTextSize;

// A phone has its fonts from the first frame.
await Promise.all([...document.fonts].map(font => font.load()));

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <div className="preview">
    <PhoneFrame device={device} />
    <ControlPanel device={device} />
  </div>,
);
