const JANUARY_OFFSET_MINUTES = {
  'America/Jamaica': 300,
  'Europe/London': 0,
  'America/Los_Angeles': 480,
  'Pacific/Auckland': -780,
};

/** Runs the tests that `defineTests` defines once for each time zone that the phone may be in. */
export function describeInEachTimeZone(defineTests) {
  describe.each(Object.entries(JANUARY_OFFSET_MINUTES))(
    'with the phone in %s',
    (timeZone, offsetMinutes) => {
      beforeAll(() => {
        global.setTimeZone(timeZone);
        expect(new Date('2027-01-08').getTimezoneOffset()).toBe(offsetMinutes);
      });
      afterAll(() => global.setTimeZone('America/Jamaica'));
      defineTests();
    },
  );
}
