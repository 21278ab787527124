import { createVehicleSchema } from './vehicleSchema';

const schema = createVehicleSchema({
  takenPlates: ['9999ZZ'],
  now: new Date('2027-01-08T12:00:00-05:00'),
});
const parseVehicle = (overrides) =>
  schema.safeParse({
    plate: '1234AB',
    make: '',
    model: '',
    year: '2015',
    colour: '',
    chassisNo: '',
    mvId: '',
    ...overrides,
  });

test.each([
  ['plate', '1234-ab', '1234AB'],
  ['year', ' 1950 ', 1950],
  ['year', '2028', 2028],
  ['make', '  Land \u00A0Rover\n', 'Land Rover'],
  ['chassisNo', 'nze161 – 0000001', 'NZE161-0000001'],
  ['mvId', ' 0000000101\u200B', '0000000101'],
  ['mvId', ' ', null],
])('stores the %s %j as %j', (name, typedValue, expectedValue) => {
  expect(parseVehicle({ [name]: typedValue }).data[name]).toBe(expectedValue);
});

test.each([
  ['plate', ' - ', 'validation.plateRequired'],
  ['plate', '123456789', 'validation.plateFormat'],
  ['plate', '12#4', 'validation.plateFormat'],
  ['plate', '9999 zz', 'errors.plate_taken'],
  ['year', '1949', 'validation.yearRange'],
  ['year', '2029', 'validation.yearRange'],
  ['year', '15', 'validation.yearRange'],
  ['chassisNo', '12345', 'validation.chassisLength'],
  ['chassisNo', '123456789012345678', 'validation.chassisLength'],
  ['model', 'x'.repeat(81), 'validation.tooLong'],
])('rejects the %s %j', (name, typedValue, expectedMessage) => {
  expect(parseVehicle({ [name]: typedValue }).error.issues[0].message).toBe(expectedMessage);
});
