import {
  addLicence,
  addSpecimenVehicle,
  completeFirstRun,
  downloadFile,
  enterSecret,
  getButton,
  getInput,
  importSample,
  openPackage,
  openTab,
  openVehicle,
  pressButton,
  readSecret,
  runDevAction,
} from './support/app';
import { expect, setSpecimenDate, test } from './support/test';

/** Returns the fitness page as a data URI, from Vehicle detail. */
async function readFitnessPage(page) {
  await pressButton(page, /^Fitness/);
  const dataUri = await page.getByAltText('Fitness, page 1').getAttribute('src');
  await pressButton(page, 'Back');
  return dataUri;
}

test.beforeEach(async ({ page }) => {
  await setSpecimenDate(page);
  await completeFirstRun(page);
  await addSpecimenVehicle(page);
  await importSample(page, 'fitness.pdf');
  await importSample(page, 'insurance.pdf');
});

test('acceptance check 11: a second phone imports a package only with the right PIN', async ({
  page,
  otherPage,
}) => {
  const expectedPage = await readFitnessPage(page);
  await pressButton(page, 'Export package');
  await pressButton(page, 'Choose my own PIN');
  await getInput(page, 'PIN').fill('482913');
  await getInput(page, 'PIN again').fill('482913');
  const packagePath = await downloadFile(page, 'Create package');

  await completeFirstRun(otherPage);
  await pressButton(otherPage, 'Import a package or backup');
  await openPackage(otherPage, packagePath, { label: 'PIN', secret: '482914' });
  await expect(otherPage.getByRole('alert')).toContainText('Wrong PIN');
  await enterSecret(otherPage, { label: 'PIN', secret: '4829 13' });
  await pressButton(otherPage, 'Add to my garage');

  await expect(getButton(otherPage, 'Insurance Missing')).toBeVisible();
  expect(await readFitnessPage(otherPage)).toBe(expectedPage);
});

test('a backup restores the vault after its key is lost', async ({ page }) => {
  const expectedPage = await readFitnessPage(page);
  await pressButton(page, 'Back');
  await addLicence(page, '000000001');
  await openTab(page, 'Garage');
  await pressButton(page, /^Back up your papers/);
  await pressButton(page, 'Create backup');
  const recoveryCode = await readSecret(page);
  const backupPath = await downloadFile(page, 'Save backup file');

  await Promise.all([page.waitForEvent('load'), runDevAction(page, 'Lose the key')]);
  await pressButton(page, 'Unlock');
  await pressButton(page, 'Restore a backup');
  await openPackage(page, backupPath, {
    label: 'Recovery code',
    secret: recoveryCode.toLowerCase(),
  });
  await pressButton(page, 'Restore');

  await openVehicle(page, '1234AB');
  expect(await readFitnessPage(page)).toBe(expectedPage);
});
