import { i18n } from '../../locales/i18n';

/** `Toyota Axio` */
export const formatVehicleName = ({ make, model }) =>
  `${make} ${model}`.trim() || i18n.t('vehicle.unnamed');

/** `2015 · Silver`, leaving out empty parts. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** The label that makes a screen reader read `plate` character by character. */
export const spellPlate = (plate) =>
  i18n.t('vehicle.spokenPlate', { characters: [...plate].join(' ') });
