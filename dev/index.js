import { registerRootComponent } from 'expo';
import { App } from '../App';
import { createPreviewDevice } from './createPreviewDevice';

const device = createPreviewDevice();
// Browser tests seed, inspect and damage files through this reference.
window.previewDevice = device;

registerRootComponent(() => <App device={device} />);
