// Steps that a user takes in the browser preview.
import { expect } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './urls';

export const getSamplePath = (fileName) => `dev/samples/${fileName}`;

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const pressButton = (page, name) => getButton(page, name).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Screens lower in the stack stay in the document, so text must be matched by visibility. */
export const getText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();

export const getInput = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export async function pickValue(page, label, value) {
  await pressButton(page, new RegExp(`^${label}.*, `));
  await page.getByLabel(/^Choose a/).fill(value);
  await pressButton(page, 'Done');
}

export async function chooseFiles(page, openChooser, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openChooser()]);
  await chooser.setFiles(files);
}

/** Activates an item of the dev menu without opening it over the app. */
export const runDevAction = (page, label) =>
  page
    .locator('#dev-menu')
    .getByText(label, { exact: true })
    .evaluate((element) => element.click());

export async function openApp(page, settings = {}) {
  await page.addInitScript(
    ([apiUrl, initialSettings]) => {
      localStorage.setItem('preview.apiUrl', apiUrl);
      localStorage['criss.settings'] ??= JSON.stringify(initialSettings);
    },
    [API_URL, settings],
  );
  await page.goto(PREVIEW_URL);
}

export async function completeFirstRun(page, settings) {
  await openApp(page, settings);
  await pressButton(page, 'I understand');
  await pressButton(page, 'Allow notifications');
  await expect(getText(page, 'Add your first vehicle')).toBeVisible();
}

export async function openSampleGarage(page, settings) {
  await completeFirstRun(page, settings);
  await runDevAction(page, 'Load sample garage');
  await expect(getText(page, 'Valid documents')).toBeVisible();
}

export const openVehicle = (page, plate) =>
  pressButton(page, new RegExp(`^Plate ${[...plate].join(' ')}`));

export async function restartApp(page, unlockLabel = 'Unlock') {
  await page.reload();
  await pressButton(page, unlockLabel);
}

/** Adds the specimens' vehicle, and ends on its detail screen. */
export async function addSpecimenVehicle(page) {
  await pressButton(page, 'Add vehicle');
  const values = {
    Plate: '1234 ab',
    Make: 'Toyota',
    Model: 'Axio',
    Year: '2015',
    Colour: 'Silver',
    'Chassis number': 'NZE161-0000001',
  };
  for (const [label, value] of Object.entries(values)) await getInput(page, label).fill(value);
  await pressButton(page, 'Save vehicle');
  await expect(getButton(page, 'Add document')).toBeVisible();
}

/** Picks specimen files from the capture step. */
export function pickSamples(page, ...fileNames) {
  const source = fileNames[0].endsWith('.pdf') ? /^Import a PDF/ : /^Choose photos/;
  return chooseFiles(page, () => pressButton(page, source), fileNames.map(getSamplePath));
}

export async function saveDocument(page) {
  await pressButton(page, 'Save to vault');
  await expect(getButton(page, 'Fetch certificate')).toBeVisible();
}

/** Imports and saves a specimen from Vehicle detail. */
export async function importSample(page, fileName) {
  await pressButton(page, 'Add document');
  await pickSamples(page, fileName);
  await saveDocument(page);
}

export async function addLicence(page, licenceNo) {
  await openTab(page, 'Tickets');
  await pressButton(page, 'Add your licence');
  await getInput(page, 'Licence number').fill(licenceNo);
  await pickValue(page, 'Date of birth', '1990-01-01');
  await pressButton(page, 'Check for tickets');
}

/** Returns the path of the file that pressing the button called `name` shares. */
export async function downloadFile(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, name)]);
  return download.path();
}

/** Picks the package at `filePath` on the import screen, and enters its PIN or recovery code. */
export async function openPackage(page, filePath, { label, secret }) {
  await chooseFiles(page, () => pressButton(page, 'Choose file'), filePath);
  await enterSecret(page, { label, secret });
}

export async function enterSecret(page, { label, secret }) {
  await getInput(page, label).fill(secret);
  await pressButton(page, 'Continue');
}

export const readSecret = (page) =>
  page.getByTestId('secret').filter({ visible: true }).innerText();
