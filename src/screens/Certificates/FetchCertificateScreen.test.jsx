import { act, screen } from '@testing-library/react-native';

import {
  openVehicleDetail,
  pressControl,
  renderWithVehicle,
  typeText,
} from '../../../test/renderApp';

async function openFetchForm() {
  const app = await renderWithVehicle({ mvId: '0000000707' });
  await openVehicleDetail();
  await pressControl('Fetch certificate');
  return app;
}

async function fetchWithError(code, status) {
  const { phone } = await openFetchForm();
  phone.server.setResponse('POST /certificates/fetch', { code }, status);
  await typeText('Certificate number', ' F123 ');
  await pressControl('Fetch');
  return phone;
}

test("sends the vehicle's chassis number and Motor Vehicle ID", async () => {
  const phone = await fetchWithError('certificate_not_found', 404);

  await screen.findByText('Check the certificate number and chassis/MV ID');
  expect(phone.server.listRequests('POST /certificates/fetch')[0].body).toEqual({
    type: 'fitness',
    certificateNo: 'F123',
    chassisNo: 'NZE161-0000001',
    mvId: '0000000707',
  });
});

test('acceptance check 7: offline, Fetch is disabled with "Needs internet"', async () => {
  const { phone } = await openFetchForm();

  await act(() => phone.network.setOnline(false));

  expect(screen.getByText('Needs internet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Fetch' })).toBeDisabled();
});

test('Retry repeats a request that timed out', async () => {
  const phone = await fetchWithError('portal_timeout', 504);

  await pressControl('Retry');

  await screen.findByText('The government portal is taking too long.');
  expect(phone.server.listRequests('POST /certificates/fetch')).toHaveLength(2);
});

test('offers a PDF import when the portal is not configured', async () => {
  await fetchWithError('portal_not_configured', 503);

  await pressControl('Import the PDF instead');

  expect(screen.getByText('Import a PDF')).toBeOnTheScreen();
});
