import nodeCrypto from 'node:crypto';

import { createFakeDevice } from '../dev/fakeDevice';
import { createFakePush } from '../dev/fakePush';
import { createKeyValueFileSystem } from '../dev/keyValueFileSystem';
import { createCryptoAdapter } from '../src/adapters/createCryptoAdapter';
import { createEncodingAdapter } from '../src/adapters/createEncodingAdapter';
import { createFakeServer } from './fakeServer';

function createFakeClock() {
  let now = new Date('2027-01-08T12:00:00-05:00');
  return {
    getNow: () => now,
    setNow(instant) {
      now = new Date(instant);
    },
    advanceTime(durationMs) {
      now = new Date(now.getTime() + durationMs);
    },
  };
}

function createFakeKeyStore() {
  const keys = new Map();
  return {
    readKey: async (name) => keys.get(name) ?? null,
    writeKey: async (name, value) => keys.set(name, value),
    deleteKey: async (name) => keys.delete(name),
  };
}

function createFakePreferences() {
  let json = 'null';
  return {
    readSettings: async () => JSON.parse(json),
    async writeSettings(settings) {
      json = JSON.stringify(settings);
    },
  };
}

/** An in-memory phone at noon on 8 January 2027. `files`, `server` and `push` are for tests. */
export function createTestAdapters() {
  const device = createFakeDevice({ notificationPermission: 'granted' });
  const files = new Map();
  const fileSystem = createKeyValueFileSystem(files);
  const server = createFakeServer(device.network);
  const push = createFakePush();
  const readImage = async (uri, width, height) => ({
    bytes: await fileSystem.readFile(uri),
    width,
    height,
  });

  return {
    ...device,
    files,
    server,
    push,
    fileSystem,
    apiUrl: 'https://api.criss.test',
    viewerUrl: 'https://api.criss.test/p',
    fetch: server.fetch,
    createFormPart: (bytes) => new Blob([bytes]),
    createPushService: push.createPushService,
    clock: createFakeClock(),
    crypto: createCryptoAdapter(nodeCrypto),
    encoding: createEncodingAdapter(Buffer),
    keyStore: createFakeKeyStore(),
    preferences: createFakePreferences(),
    images: {
      resizeImage: (uri) => readImage(uri, 1700, 2200),
      rotateImage: (uri) => readImage(uri, 2200, 1700),
    },
    ocr: { recognizeText: async () => [] },
    pickers: { getPendingPhotoUris: async () => [] },
  };
}
