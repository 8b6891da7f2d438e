import { registerRootComponent } from 'expo';
import { App } from '../App';
import { createServiceContext } from '../src/services/createServiceContext';
import { createPreviewDevice } from './createPreviewDevice';
import { preventDuplicateClicks } from './preventDuplicateClicks';
import { simulateFontScale } from './simulateFontScale';

const searchParams = new URLSearchParams(window.location.search);

async function registerApp(device, element) {
  // Browser tests use these two globals to seed, inspect and damage files.
  window.previewDevice = device;
  await window.seedPreviewFiles?.(device.files);
  registerRootComponent(() => element);
}

async function startPhone() {
  const device = createPreviewDevice();
  if (searchParams.has('demo')) {
    const { seedSampleSeason } = require('./sample/seedSampleSeason');
    // The app opens its own store, so every sample save must be on disk first.
    await seedSampleSeason(createServiceContext(device));
  }
  registerApp(device, <App device={device} />);
}

function startWatch() {
  const { WatchApp } = require('../watch/WatchApp');
  const { createWatchPreviewDevice } = require('./createWatchPreviewDevice');
  const { WatchFrame } = require('./WatchFrame');
  const device = createWatchPreviewDevice();
  registerApp(
    device,
    <WatchFrame requestedDiameter={Number(searchParams.get('size'))}>
      <WatchApp device={device} />
    </WatchFrame>,
  );
}

preventDuplicateClicks();
if (searchParams.has('fontScale')) simulateFontScale(Number(searchParams.get('fontScale')));
// With DevTools attached, V8 parses the whole bundle again if a style sheet is created while the bundle is evaluated.
queueMicrotask(searchParams.has('watch') ? startWatch : startPhone);
