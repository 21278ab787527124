import { addSampleVehicles, listFleetVehicles } from '../../../dev/sampleGarage';
import { buildPage } from '../../../test/factories';
import { createProcess, launchApp, launchWithVehicle } from '../../../test/launchApp';
import { describeInEachTimeZone } from '../../../test/timeZones';
import { readWidgetContent, syncWidgets } from './widgetThunks';

/** Returns what the widget draws at `instant`, with the app closed since it last synced. */
async function drawWidgetAt(app, instant) {
  await app.dispatch(syncWidgets());
  const closedApp = createProcess(app.phone);
  app.phone.clock.setNow(instant);
  return closedApp.dispatch(readWidgetContent());
}

const launchWithInsurance = (insurance) =>
  launchWithVehicle({ documents: [{ type: 'registration' }, { type: 'fitness' }, insurance] });

async function launchWithFleet(vehicleCount) {
  const app = await launchApp();
  await app.dispatch(addSampleVehicles(() => buildPage(), listFleetVehicles(vehicleCount)));
  return app;
}

describeInEachTimeZone(() => {
  test.each([
    ['2027-03-10T23:59:59-05:00', 'Valid'],
    ['2027-03-11T00:00:00-05:00', 'Due soon'],
    ['2027-04-02T23:59:59-05:00', 'Due soon'],
    ['2027-04-03T00:00:00-05:00', 'Urgent'],
    ['2027-04-10T23:59:59-05:00', 'Urgent'],
    ['2027-04-11T00:00:00-05:00', 'Expired'],
  ])('at %s, a paper that expires on 10 April is %s', async (instant, expectedBadge) => {
    const content = await drawWidgetAt(
      await launchWithInsurance({ expiryDate: '2027-04-10' }),
      instant,
    );

    expect(content.rows).toMatchObject([
      { plate: '1234 AB', badge: expectedBadge, expiry: '10 Apr 2027' },
    ]);
  });
});

test('changes to expired at a printed end time', async () => {
  const app = await launchWithInsurance({ expiryDate: '2027-04-10', expiryTime: '12:00' });

  expect((await drawWidgetAt(app, '2027-04-10T12:01:00-05:00')).rows[0].badge).toBe('Expired');
});

test('shows the three worst vehicles', async () => {
  const { rows } = await drawWidgetAt(await launchWithFleet(5), '2027-01-08T12:00:00-05:00');

  expect(rows.map(({ plate, badge }) => `${plate} ${badge}`)).toEqual([
    'RR 1000 Urgent',
    'RR 1003 Due soon',
    'RR 1001 Valid',
  ]);
});

test('shows the empty state without vehicles', async () => {
  expect(await drawWidgetAt(await launchApp(), '2027-01-09')).toMatchObject({
    message: 'Open Criss to add your first vehicle',
    rows: [],
  });
});

test("asks to open the app, and shows no stale badge, once a fleet's timeline runs out", async () => {
  expect(await drawWidgetAt(await launchWithFleet(200), '2027-12-01')).toMatchObject({
    message: 'Open Criss to update this widget',
    rows: [],
  });
});
