import { buildTicket } from '../../../test/factories';
import { getTicketBadge } from './getTicketBadge';

test.each([
  [{ paymentDueDate: '2027-01-28' }, 'amber', 'Pay in 20 days'],
  [{ paymentDueDate: '2027-01-14' }, 'urgent', 'Pay in 6 days'],
  [{ paymentDueDate: '2027-01-08' }, 'urgent', 'Pay today'],
  [{ paymentDueDate: '2027-01-07' }, 'expired', 'Overdue'],
  [{ paymentDueDate: null }, 'amber', 'Outstanding'],
  [{ status: 'paid' }, 'valid', 'Paid'],
  [{ status: 'other', statusText: 'Under Review' }, 'missing', 'Under Review'],
])('%j has the %s badge %j', (overrides, status, label) => {
  expect(
    getTicketBadge(buildTicket(overrides), new Date('2027-01-08T23:00:00-05:00')),
  ).toMatchObject({ status, label });
});
