import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createPreviewAdapters } from './createPreviewAdapters';
import { DevMenu } from './DevMenu';

const adapters = createPreviewAdapters();

// Browser tests and benchmarks operate the stand-in device through this.
window.previewAdapters = adapters;

registerRootComponent(() => (
  <>
    <App adapters={adapters} />
    <DevMenu adapters={adapters} />
  </>
));
