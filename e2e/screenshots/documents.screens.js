import {
  chooseFiles,
  getButton,
  getInput,
  getSamplePath,
  getText,
  openSampleGarage,
  openVehicle,
  pickSamples,
  pickValue,
  pressButton,
  runDevAction,
  saveDocument,
} from '../support/app';
import { denyCamera, showToCamera } from '../support/camera';
import { defineTour } from './defineTour';

defineTour('adding a document', async ({ page, settings, captureState }) => {
  await openSampleGarage(page, settings);
  await openVehicle(page, '1234AB');
  await pressButton(page, 'Add document');
  await captureState('capture', getText(page, 'Let Criss do the typing'));
  await pickSamples(page, 'insurance-truncated.pdf');
  await captureState('capture-error', page.getByRole('alert'));
  await pickSamples(page, 'insurance-password-1234AB.pdf');
  await getInput(page, 'PDF password').fill('wrong');
  await pressButton(page, 'Open PDF');
  await captureState('capture-password', page.getByRole('alert'));
  await getInput(page, 'PDF password').fill('1234AB');
  await pressButton(page, 'Open PDF');
  await captureState('confirm', getText(page, 'Check the details'));
  await pressButton(page, /^Expiry date/);
  await captureState('sheet-date', getButton(page, 'Done'));
  await pressButton(page, 'Done');
  await pressButton(page, 'Save to vault');
  await captureState('sheet-replace', getButton(page, 'Keep both'));
  await pressButton(page, 'Replace');

  await pressButton(page, 'Add document');
  await pickSamples(page, 'fitness.pdf');
  await pickValue(page, 'Expiry date', '2099-12-31');
  await pickValue(page, 'Issue date', '2099-01-01');
  await saveDocument(page);
  await captureState('vehicle-renewal', getText(page, 'Upcoming'));
  await pressButton(page, 'Earlier documents (1)');
  await captureState('documents-earlier', getText(page, 'Archived'));
  await pressButton(page, 'Back');

  await pressButton(page, /^Registration/);
  await captureState('document', getText(page, 'Unchanged since you saved it'));
  await runDevAction(page, 'Tampered files');
  await pressButton(page, 'Delete document');
  await captureState('sheet-delete-document', getButton(page, 'Delete'));
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, /^Insurance/);
  await captureState('document-altered', page.getByRole('alert'));
  await pressButton(page, /^View original/);
  await captureState('document-original-failed', getText(page, "The original can't be opened"));
});

defineTour('scanning', async ({ page, settings, captureState }) => {
  await openSampleGarage(page, settings);
  await openVehicle(page, '1234AB');
  await pressButton(page, 'Add document');
  await denyCamera(page);
  await pressButton(page, /^Scan with camera/);
  await captureState('camera-denied', getText(page, "Criss can't use the camera"));
  await pressButton(page, 'Use a photo or PDF');

  await showToCamera(page, [
    'CERTIFICATE OF INSURANCE',
    'Reg. Plate No.  PD 4821',
    'Expiry Date  03/04/2031',
  ]);
  await pressButton(page, /^Scan with camera/);
  await captureState('camera', page.getByRole('button', { name: 'Take photo', disabled: false }));
  await pressButton(page, 'Take photo');
  await captureState('camera-read', getText(page, 'Expires 3 Apr 2031'));
  await pressButton(page, 'Take photo');
  await getText(page, 'Page 3').waitFor();
  await pressButton(page, 'Done');
  await captureState('confirm-warnings', getButton(page, 'Use 4 Mar 2031'));

  await chooseFiles(
    page,
    () => runDevAction(page, 'Share a file to Criss'),
    getSamplePath('fitness.pdf'),
  );
  await captureState('confirm-shared', getText(page, 'Chassis number matches 1234 AB'));
});
