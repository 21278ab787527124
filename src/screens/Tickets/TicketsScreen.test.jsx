import { act, screen, waitFor } from '@testing-library/react-native';

import { buildTicket } from '../../../test/factories';
import { launchApp, seedLicence } from '../../../test/launchApp';
import { pickDate, pressControl, renderUnlockedApp, typeText } from '../../../test/renderApp';

const HOUR_MS = 3_600_000;

async function openTickets(licenceOptions, preparePhone = () => {}) {
  const storedApp = await launchApp();
  if (licenceOptions) await seedLicence(storedApp, licenceOptions);
  preparePhone(storedApp.phone);
  const app = await renderUnlockedApp(storedApp.phone);
  await pressControl('Tickets', 'tab');
  return app;
}

async function submitLicence(phone, body, status) {
  phone.server.setResponse('POST /tickets/lookup', body, status);
  await pressControl('Add your licence');
  await typeText('Licence number', ' 123-456 789');
  await pickDate('Date of birth', '1985-06-15');
  await pressControl('Check for tickets');
}

test('sends a licence number without the separators that were typed', async () => {
  const { phone } = await openTickets();

  await submitLicence(phone, []);

  expect(phone.server.listRequests('POST /tickets/lookup')[0].body.licenceNo).toBe('123456789');
});

test('shows all clear for a licence without tickets', async () => {
  await openTickets({ tickets: [] });

  expect(screen.getByText('All clear')).toBeOnTheScreen();
});

test('does not show all clear after a failed refresh', async () => {
  const { phone } = await openTickets({ tickets: [] });
  phone.server.setResponse('POST /tickets/lookup', { code: 'portal_unavailable' }, 502);

  await act(async () => screen.getByTestId('ticket-list').props.refreshControl.props.onRefresh());

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('All clear')).toBeNull();
});

test("offers the government's site when the portal is not configured", async () => {
  const { phone } = await openTickets();

  await submitLicence(phone, { code: 'portal_not_configured' }, 503);
  await pressControl("Open the government's site");

  expect(phone.links.openedTargets).toEqual(['https://trafficticketlookup.gov.jm']);
});

test('totals only the fines that are owed', async () => {
  const tickets = [
    buildTicket(),
    buildTicket({ ticketNo: '2', fineJmd: '2000.50', status: 'court' }),
    buildTicket({ ticketNo: '3', status: 'paid' }),
  ];

  await openTickets({ tickets });

  expect(screen.getByText('J$12,000.50')).toBeOnTheScreen();
});

test('says when the total leaves out a ticket of unknown status', async () => {
  await openTickets({ tickets: [buildTicket({ status: 'other' })] });

  expect(screen.getByText(/its fine isn't in the total/)).toBeOnTheScreen();
});

test('acceptance check 7: offline, it shows "Needs internet" above the last result', async () => {
  await openTickets({}, (phone) => phone.network.setOnline(false));

  expect(screen.getByText('Needs internet')).toBeOnTheScreen();
  expect(screen.getByText('These are your results from 8 Jan, 12:00 PM.')).toBeOnTheScreen();
  expect(screen.getByText('Exceeding speed limit')).toBeOnTheScreen();
});

test('acceptance check 10: a push alerts, and the list shows the fine, points and court date', async () => {
  const { phone } = await openTickets({ tickets: [], alertsOn: true });
  await waitFor(() => expect(phone.push.countListeners()).toBe(1));
  phone.server.setResponse('GET /alerts/messages', [{ id: 'm1' }]);
  phone.server.setResponse('POST /tickets/lookup', [buildTicket()]);

  await act(() => phone.push.emitTicketMessage());

  expect(phone.notifications.state.delivered).toMatchObject([{ title: 'New traffic ticket' }]);
  await waitFor(() =>
    expect(screen.getByTestId('ticket-list')).toHaveTextContent(
      /FineJ\$10,000Demerit points4Court date9 Feb 2027/,
    ),
  );
});

test('says what the server stores before alerts are turned on', async () => {
  const { getRecords } = await openTickets({});

  await pressControl(/New-ticket alerts/, 'switch');

  expect(screen.getByText(/the Criss server stores your licence details/)).toBeOnTheScreen();
  expect(getRecords().licence.alertsOn).toBe(false);
});

test.each([
  [47, 0],
  [49, 1],
])(
  '%i hours after the last server check, it shows %i warnings',
  async (hourCount, expectedCount) => {
    await openTickets({ alertsOn: true }, (phone) => {
      phone.server.setResponse('PUT /alerts', {
        lastSuccessfulCheckAt: '2027-01-09T12:00:00-05:00',
      });
      phone.clock.advanceTime((24 + hourCount) * HOUR_MS);
    });

    await screen.findByText('Last checked 9 Jan, 12:00 PM');
    expect(screen.queryAllByText('Alerts may be late')).toHaveLength(expectedCount);
  },
);

test('removing the licence deletes its tickets', async () => {
  const { getRecords } = await openTickets({});

  await pressControl(/Edit licence/);
  await pressControl('Remove licence');
  await pressControl('Remove');

  expect(getRecords()).toMatchObject({ licence: null, tickets: [] });
});
