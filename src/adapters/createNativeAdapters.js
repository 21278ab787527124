import { randomUUID } from 'expo-crypto';
import QuickCrypto, { Buffer } from 'react-native-quick-crypto';

import { createPushService } from '../services/Push/createPushService';
import { appState } from './appState';
import { authentication } from './authentication';
import { camera } from './camera';
import { createCryptoAdapter } from './createCryptoAdapter';
import { createEncodingAdapter } from './createEncodingAdapter';
import { datePicker } from './datePicker';
import { createFileSystemAdapter } from './fileSystem';
import { haptics } from './haptics';
import { images } from './images';
import { keyStore } from './keyStore';
import { links } from './links';
import { network } from './network';
import { notifications } from './notifications';
import { ocr } from './ocr';
import { Pager } from './Pager';
import { PdfView } from './PdfView';
import { pickers } from './pickers';
import { preferences } from './preferences';
import { RendererView } from './RendererView';
import { screen } from './screen';
import { createServerConnection } from './serverConnection';
import { sharing } from './sharing';

export const createNativeAdapters = () => ({
  ...createServerConnection({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    viewerUrl: process.env.EXPO_PUBLIC_VIEWER_URL,
  }),
  clock: { getNow: () => new Date() },
  crypto: createCryptoAdapter({ ...QuickCrypto, randomUUID }),
  encoding: createEncodingAdapter(Buffer),
  fileSystem: createFileSystemAdapter(),
  appState,
  authentication,
  camera,
  createPushService,
  datePicker,
  haptics,
  images,
  keyStore,
  links,
  network,
  notifications,
  ocr,
  pickers,
  preferences,
  screen,
  sharing,
  Pager,
  PdfView,
  RendererView,
});
