import { launchApp, listFileUris } from '../../../test/launchApp';
import { preparePhotos } from '../../../test/pickPhotos';
import { readFiles } from './readFiles';

async function readPhotos({ prepareFault = () => {}, contents, ...options } = {}) {
  const { phone, dispatch } = await launchApp();
  preparePhotos(phone, { contents, lines: ['Expires 2027-11-30'] });
  prepareFault(phone);
  const uris = await phone.pickers.pickPhotos();
  const outcome = await dispatch(
    readFiles(uris, { existingPageCount: 0, onProgress: () => {}, ...options }),
  ).catch((error) => error);
  return { outcome, cacheUris: listFileUris(phone, 'cache') };
}

const failDecoding = (phone) =>
  jest.spyOn(phone.images, 'resizeImage').mockRejectedValue(new Error('not an image'));
const failOcr = (phone) =>
  jest.spyOn(phone.ocr, 'recognizeText').mockRejectedValue(new Error('no model'));

test('returns each page with its text', async () => {
  expect((await readPhotos()).outcome.pages).toMatchObject([
    { mime: 'image/jpeg', text: 'Expires 2027-11-30' },
  ]);
});

test('keeps the page when OCR fails', async () => {
  expect((await readPhotos({ prepareFault: failOcr })).outcome.pages).toMatchObject([{ text: '' }]);
});

test.each([
  ['image_unreadable', { prepareFault: failDecoding }],
  ['file_too_large', { contents: ['x'.repeat(30 * 1024 * 1024)] }],
  ['too_many_pages', { existingPageCount: 30 }],
  ['cancelled', { signal: { aborted: true } }],
])('rejects with %s', async (code, options) => {
  expect((await readPhotos(options)).outcome.code).toBe(code);
});

test.each([
  ['success', {}],
  ['a decoding failure', { contents: ['a', 'b'], prepareFault: failDecoding }],
  ['an OCR failure', { prepareFault: failOcr }],
  ['a refused page count', { existingPageCount: 30 }],
  ['a cancel', { contents: ['a', 'b'], signal: { aborted: true } }],
])('leaves no temporary file after %s', async (name, options) => {
  expect((await readPhotos(options)).cacheUris).toEqual([]);
});
