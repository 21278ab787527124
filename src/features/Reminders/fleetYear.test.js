import { addSampleVehicles, listFleetVehicles } from '../../../dev/sampleGarage';
import { buildPage } from '../../../test/factories';
import { launchApp } from '../../../test/launchApp';
import { syncReminders } from './syncReminders';

const FLEET = listFleetVehicles(50);
const PAPER_NAMES = ['registration', 'fitness', 'insurance', 'Road licence'];
const PHRASES_BY_OFFSET = { 30: 'in 30 days', 14: 'in 14 days', 7: 'in 7 days', 1: 'tomorrow' };

/** Returns 09:05 in Jamaica, `dayCount` days after the fleet was added. */
const getMorning = (dayCount) => new Date(Date.UTC(2027, 0, 8 + dayCount, 14, 5));

const listExpectedLines = () =>
  FLEET.flatMap(({ plate, remainingDayCounts }) =>
    remainingDayCounts.flatMap((dayCount, index) =>
      Object.entries(PHRASES_BY_OFFSET)
        .filter(([offsetDays]) => dayCount > Number(offsetDays))
        .map(([, phrase]) => `RR ${plate.slice(2)} ${PAPER_NAMES[index]} expires ${phrase}`),
    ),
  );

const listDeliveredLines = ({ notifications }) =>
  notifications.state.delivered
    .flatMap(({ title, body }) => [title, ...body.split('\n')])
    .filter((line) => line.startsWith('RR '));

async function createFleetPhone() {
  const { phone, dispatch } = await launchApp();
  await dispatch(addSampleVehicles(() => buildPage(), FLEET));
  await dispatch(syncReminders());
  return phone;
}

test.each([
  ['after the 09:00 alarm', false],
  ['while the 09:00 alarm is delayed', true],
])(
  'a year of reminders is delivered once each when the app opens monthly, %s',
  async (name, isAlarmDelayed) => {
    const phone = await createFleetPhone();

    for (let dayCount = 1; dayCount <= 365; dayCount += 1) {
      phone.clock.setNow(getMorning(dayCount));
      if (!isAlarmDelayed) phone.notifications.deliverDueNotifications(phone.clock.getNow());
      if (dayCount % 31 === 0) await (await launchApp(phone)).dispatch(syncReminders());
      phone.notifications.deliverDueNotifications(phone.clock.getNow());
    }

    expect(listDeliveredLines(phone).sort()).toEqual(listExpectedLines().sort());
  },
);

test('after 120 unopened days, the last notification and no other has asked to open Criss', async () => {
  const { notifications } = await createFleetPhone();

  notifications.deliverDueNotifications(getMorning(120));

  const { delivered } = notifications.state;
  expect(delivered.filter(({ body }) => body.startsWith('Open Criss'))).toEqual([delivered.at(-1)]);
});

test('opening after 120 days presents the reminders that never were scheduled as one', async () => {
  const phone = await createFleetPhone();
  phone.clock.setNow(getMorning(120));
  phone.notifications.deliverDueNotifications(getMorning(120));

  await launchApp(phone);

  expect(phone.notifications.state.delivered.slice(60)).toMatchObject([
    { route: { name: 'AllDocuments' } },
  ]);
});
