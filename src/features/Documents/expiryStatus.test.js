import { describeInEachTimeZone } from '../../../test/timeZones';
import { getExpiryStatus } from './expiryStatus';

const NOW = new Date('2027-01-08T12:00:00-05:00');

describeInEachTimeZone(() => {
  test.each([
    ['2027-02-08', 'valid'],
    ['2027-02-07', 'amber'],
    ['2027-01-16', 'amber'],
    ['2027-01-15', 'urgent'],
    ['2027-01-13', 'urgent'],
    ['2027-01-07', 'expired'],
  ])('on 8 January 2027, an expiry date of %s is %s', (expiryDate, expectedStatus) => {
    expect(getExpiryStatus(expiryDate, NOW)).toBe(expectedStatus);
  });

  test('returns urgent until midnight in Jamaica on the expiry date', () => {
    expect(getExpiryStatus('2027-01-13', new Date('2027-01-13T23:59:59-05:00'))).toBe('urgent');
  });

  test('returns expired from midnight in Jamaica', () => {
    expect(getExpiryStatus('2027-01-13', new Date('2027-01-14T00:00:00-05:00'))).toBe('expired');
  });

  test('returns urgent before expiryTime on the expiry date', () => {
    expect(getExpiryStatus('2027-01-08', NOW, '12:01')).toBe('urgent');
  });

  test('returns expired after expiryTime on the expiry date', () => {
    expect(getExpiryStatus('2027-01-08', NOW, '11:59')).toBe('expired');
  });
});
