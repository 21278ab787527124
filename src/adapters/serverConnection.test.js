import { createServerConnection } from './serverConnection';

test("serves the viewer from the API's origin by default", () => {
  expect(createServerConnection({ apiUrl: ' https://criss.test/ ' }).viewerUrl).toBe(
    'https://criss.test/p',
  );
});

test('creates a form part that expo/fetch can read', async () => {
  const part = createServerConnection({}).createFormPart(Uint8Array.of(1), '0.bin');

  expect([part.name, part.type, await part.bytes()]).toEqual([
    '0.bin',
    'application/octet-stream',
    Uint8Array.of(1),
  ]);
});
