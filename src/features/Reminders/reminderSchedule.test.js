import { describeInEachTimeZone } from '../../../test/timeZones';
import { buildReminderSchedule, getReminderTimes } from './reminderSchedule';

const NOW = new Date('2027-01-08T12:00:00-05:00');

describeInEachTimeZone(() => {
  test('acceptance check 3: an expiry in 5 days has one reminder, at 09:00 the day before', () => {
    expect(getReminderTimes('2027-01-13', NOW)).toEqual([
      { offsetDays: 1, fireAt: '2027-01-12T14:00:00.000Z' },
    ]);
  });

  test.each([
    ['2027-04-10', ['2027-03-11', '2027-03-27', '2027-04-03', '2027-04-09']],
    ['2027-10-15', ['2027-09-15', '2027-10-01', '2027-10-08', '2027-10-14']],
    ['2027-11-14', ['2027-10-15', '2027-10-31', '2027-11-07', '2027-11-13']],
  ])(
    'reminders for %s stay at 09:00 in Jamaica across daylight-saving changes',
    (expiryDate, expectedDates) => {
      const fireTimes = getReminderTimes(expiryDate, NOW).map(({ fireAt }) => fireAt);

      expect(fireTimes).toEqual(expectedDates.map((date) => `${date}T14:00:00.000Z`));
    },
  );

  test("includes today's reminder before 09:00", () => {
    expect(getReminderTimes('2027-01-09', new Date('2027-01-08T08:59:00-05:00'))).toHaveLength(1);
  });

  test("excludes today's reminder from 09:00", () => {
    expect(getReminderTimes('2027-01-09', new Date('2027-01-08T09:00:00-05:00'))).toEqual([]);
  });
});

test('merges reminders that fire at the same time', () => {
  const subjects = [{ expiryDate: '2027-01-13' }, { expiryDate: '2027-01-19' }];

  expect(buildReminderSchedule(subjects, NOW)).toEqual([
    { fireAt: '2027-01-12T14:00:00.000Z', subjects },
    { fireAt: '2027-01-18T14:00:00.000Z', subjects: [subjects[1]] },
  ]);
});
