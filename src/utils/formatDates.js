import moment from 'moment';

import { getJamaicaDate, JAMAICA_UTC_OFFSET_MINUTES } from './jamaicaTime';

/** `2027-09-14` → `14 Sep 2027` */
export const formatDate = (date) => moment.utc(date).format('D MMM YYYY');

/** `2027-09-14` → `14 Sep` */
export const formatDayAndMonth = (date) => moment.utc(date).format('D MMM');

/** `17:00` → `5:00 PM` */
export const formatTime = (time) => moment.utc(time, 'HH:mm').format('h:mm A');

/** A `Date` or ISO string → `15 Jan, 5:00 PM`, in Jamaica time. */
export const formatInstant = (instant) =>
  moment(instant).utcOffset(JAMAICA_UTC_OFFSET_MINUTES).format('D MMM, h:mm A');

/** A `Date` or ISO string → `15 Jan 2027`, in Jamaica time. */
export const formatInstantDate = (instant) => formatDate(getJamaicaDate(new Date(instant)));

/** `14 Sep 2027`, or `14 Sep 2027, 12:01 AM` with an `expiryTime`. */
export const formatExpiry = ({ expiryDate, expiryTime }) =>
  expiryTime ? `${formatDate(expiryDate)}, ${formatTime(expiryTime)}` : formatDate(expiryDate);

/** `299` → `4:59` */
export const formatCountdown = (seconds) => moment.utc(seconds * 1000).format('m:ss');
