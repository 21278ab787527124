import { Buffer } from 'buffer';

import { createEncodingAdapter } from '../src/adapters/createEncodingAdapter';
import { preferences } from '../src/adapters/preferences';
import { createServerConnection } from '../src/adapters/serverConnection';
import { createPushService } from '../src/services/Push/createPushService';
import { createBrowserCamera } from './browser/camera';
import { browserCrypto } from './browser/crypto';
import { createBrowserFileStorage } from './browser/fileStorage';
import { createBrowserImages } from './browser/images';
import { InlinePicker } from './browser/InlinePicker';
import { browserKeyStore } from './browser/keyStore';
import { createBrowserOcr } from './browser/ocr';
import { Pager } from './browser/Pager';
import { createPdfView } from './browser/PdfView';
import { createBrowserPickers } from './browser/pickers';
import { RendererView } from './browser/RendererView';
import { createBrowserSharing } from './browser/sharing';
import { createFakeDevice } from './fakeDevice';
import { createKeyValueFileSystem } from './keyValueFileSystem';

const DEFAULT_API_URL = 'http://localhost:8000';

function forwardBrowserEvents({ appState, network }) {
  document.addEventListener('visibilitychange', () =>
    appState.emitEvent(document.hidden ? 'background' : 'active'),
  );
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
}

export function createPreviewAdapters() {
  const clock = { getNow: () => new Date() };
  const device = createFakeDevice({
    notificationPermission: localStorage.getItem('criss.vault') ? 'granted' : 'undetermined',
  });
  const fileSystem = createKeyValueFileSystem(createBrowserFileStorage());
  const serverConnection = createServerConnection({
    apiUrl: localStorage.getItem('preview.apiUrl') ?? DEFAULT_API_URL,
  });
  forwardBrowserEvents(device);

  return {
    ...device,
    ...serverConnection,
    async fetch(request) {
      if (!device.network.isOnline()) throw new TypeError('The preview is switched offline');
      return serverConnection.fetch(request);
    },
    createFormPart: (bytes, name) => new File([bytes], name),
    clock,
    createPushService,
    crypto: browserCrypto,
    encoding: createEncodingAdapter(Buffer),
    fileSystem,
    keyStore: browserKeyStore,
    preferences,
    camera: createBrowserCamera(fileSystem),
    images: createBrowserImages(fileSystem),
    links: { ...device.links, openUrl: async (url) => window.open(url) },
    ocr: createBrowserOcr(fileSystem),
    pickers: createBrowserPickers(fileSystem),
    sharing: { ...device.sharing, ...createBrowserSharing(fileSystem) },
    datePicker: { InlinePicker },
    Pager,
    PdfView: createPdfView(fileSystem),
    RendererView,
  };
}
