import {
  addSpecimenVehicle,
  completeFirstRun,
  getText,
  importSample,
  openTab,
  restartApp,
} from './support/app';
import { decodeQrCode } from './support/images';
import { expect, setSpecimenDate, test } from './support/test';
import { API_URL } from './support/urls';

test('three imported PDFs show in Officer Mode after a restart, without the server', async ({
  page,
}) => {
  await page.route(`${API_URL}/**`, (route) => route.abort('connectionrefused'));
  await setSpecimenDate(page);
  await completeFirstRun(page);
  await addSpecimenVehicle(page);
  for (const type of ['registration', 'fitness', 'insurance'])
    await importSample(page, `${type}.pdf`);

  await restartApp(page, 'Unlock to Officer Mode');

  await expect(getText(page, 'VALID')).toBeVisible();
  const expiryTexts = {
    Registration: '31 Aug 2027',
    Fitness: '14 Sep 2027',
    Insurance: '13 Jan 2027, 11:59 PM',
  };
  for (const [name, expiryText] of Object.entries(expiryTexts)) {
    await openTab(page, name);
    await expect(getText(page, `${name} expires ${expiryText}`)).toBeVisible();
    expect(await decodeQrCode(page.getByAltText(`${name}, page 1`))).toBe(
      `https://example.test/verify/${name.toLowerCase()}`,
    );
  }
});
