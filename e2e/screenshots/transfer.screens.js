import { expect } from '@playwright/test';

import {
  chooseFiles,
  downloadFile,
  enterSecret,
  getButton,
  getInput,
  getSamplePath,
  getText,
  openPackage,
  openSampleGarage,
  openTab,
  openVehicle,
  pressButton,
  readSecret,
} from '../support/app';
import { defineTour } from './defineTour';

defineTour('sale package', async ({ page, settings, captureState }) => {
  await openSampleGarage(page, settings);
  await openVehicle(page, '1234AB');
  await pressButton(page, 'Export package');
  await captureState('export', getText(page, 'Suggested PIN'));
  await pressButton(page, 'Choose my own PIN');
  await getInput(page, 'PIN').fill('482913');
  await getInput(page, 'PIN again').fill('482913');
  await captureState('export-own-pin', getText(page, 'PIN again'));
  const packagePath = await downloadFile(page, 'Create package');
  await captureState('export-ready', getText(page, 'Package ready'));
  await pressButton(page, 'Keep it in my garage');
  await pressButton(page, 'Back');

  await openTab(page, 'Settings');
  await pressButton(page, /^Restore or import/);
  await chooseFiles(page, () => pressButton(page, 'Choose file'), getSamplePath('fitness.pdf'));
  await captureState('import', page.getByRole('alert'));
  await openPackage(page, packagePath, { label: 'PIN', secret: '482913' });
  await captureState('import-preview', getButton(page, 'Add to my garage'));
  await pressButton(page, 'Back');
  await pressButton(page, /^Restore or import/);
  await chooseFiles(page, () => pressButton(page, 'Choose file'), packagePath);
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await enterSecret(page, { label: 'PIN', secret: '000000' });
    await expect(getInput(page, 'PIN')).toHaveValue('');
  }
  await captureState('import-locked-out', getText(page, 'Too many wrong PINs'));
});

defineTour('backup', async ({ page, settings, captureState }) => {
  await openSampleGarage(page, settings);
  await openTab(page, 'Settings');
  await pressButton(page, /^Back up/);
  await captureState('backup', getButton(page, 'Create backup'));
  await pressButton(page, 'Create backup');
  await captureState('backup-ready', getButton(page, 'Save backup file'));
  const recoveryCode = await readSecret(page);
  const backupPath = await downloadFile(page, 'Save backup file');
  await page.getByRole('checkbox').click();
  await captureState('backup-confirm', getButton(page, 'Finish backup'));
  await pressButton(page, 'Finish backup');

  await pressButton(page, /^Restore or import/);
  await openPackage(page, backupPath, { label: 'Recovery code', secret: 'AAAA '.repeat(6) });
  await captureState('restore-code', page.getByRole('alert'));
  await enterSecret(page, { label: 'Recovery code', secret: recoveryCode });
  await captureState('restore-preview', getButton(page, 'Restore'));
});
