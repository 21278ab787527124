import { createTestAdapters } from '../../test/createTestAdapters';
import { launchApp, listFileUris } from '../../test/launchApp';
import { selectDeferredRoute } from '../features/Routing/routingSlice';

test('deletes the plaintext that a killed process left in the cache', async () => {
  const phone = createTestAdapters();
  for (const directory of [
    'criss',
    'ImagePicker',
    'DocumentPicker',
    'Camera',
    'ImageManipulator',
    'expo-sharing',
  ]) {
    phone.files.set(`file:///cache/${directory}/page`, Buffer.of(1));
  }

  await launchApp(phone);

  expect(listFileUris(phone, 'cache')).toEqual([]);
});

test('keeps a photo that was picked after Android killed the app', async () => {
  const phone = createTestAdapters();
  phone.files.set('file:///cache/ImagePicker/photo', Uint8Array.of(7));
  phone.pickers.getPendingPhotoUris = async () => ['file:///cache/ImagePicker/photo'];

  const { params } = selectDeferredRoute((await launchApp(phone)).getState());

  expect(params.uris.map((uri) => phone.files.get(uri))).toEqual([Uint8Array.of(7)]);
});

describe('a file that was opened with Criss', () => {
  async function launchWithFile(content) {
    const phone = createTestAdapters();
    if (content) phone.files.set('file:///documents/Inbox/file', Buffer.from(content));
    phone.links.getInitialUrl = async () => 'file:///documents/Inbox/file';
    return { phone, route: selectDeferredRoute((await launchApp(phone)).getState()) };
  }

  test.each([
    ['%PDF-1.7', 'AddDocument'],
    ['CRISSPKG', 'ImportPackage'],
  ])('and starts with %s opens %s', async (content, expectedName) => {
    expect((await launchWithFile(content)).route.name).toBe(expectedName);
  });

  test("is deleted from iOS's Inbox", async () => {
    expect(listFileUris((await launchWithFile('%PDF-1.7')).phone, 'documents/Inbox')).toEqual([]);
  });

  test('but cannot be read gives an error', async () => {
    expect((await launchWithFile(null)).route.params.error.code).toBe('incoming_file_unreadable');
  });
});

test('hides the app from the task switcher', async () => {
  expect((await launchApp()).phone.screen.state.isHiddenFromSwitcher).toBe(true);
});
