import { formatPlate, getPlateClass, PLATE_COLOR_TOKENS } from '../src/features/Vehicles/plates';
import { createDocumentView } from './createDocumentView';
import { cloneTemplate } from './dom';
import { formatInstant } from './formatDates';

/** `Toyota Axio · Silver`, without the parts that are empty. */
const describeVehicle = ({ make, model, colour }) =>
  [`${make} ${model}`.trim(), colour].filter(Boolean).join(' · ');

/** The active screen: the summary card, then every document. */
export function createPassView({ renterName, expiresAt, vehicle, documents }, pageOptions) {
  const element = cloneTemplate('pass', {
    plate: formatPlate(vehicle.plate),
    spokenPlate: `Plate ${[...vehicle.plate].join(' ')}`,
    vehicleDescription: describeVehicle(vehicle),
    renterName,
    end: formatInstant(new Date(expiresAt)),
  });

  const plateColors = PLATE_COLOR_TOKENS[getPlateClass(vehicle.plate)];
  const plateStyle = element.querySelector('.plate').style;
  plateStyle.color = `var(--color-${plateColors.text})`;
  plateStyle.backgroundColor = `var(--color-${plateColors.fill})`;

  const documentViews = documents.map((document) => createDocumentView(document, pageOptions));
  element.querySelector('.documents').append(...documentViews.map((view) => view.element));

  return {
    element,
    pageViews: documentViews.flatMap((view) => view.pageViews),
    updateStatuses: (now) => documentViews.forEach((view) => view.updateStatus(now)),
  };
}
