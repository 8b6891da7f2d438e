import { registerRootComponent } from 'expo';
import { createCoreDevice } from '../src/device/createCoreDevice';
import { WatchApp } from './WatchApp';

const device = createCoreDevice();

registerRootComponent(() => <WatchApp device={device} />);
