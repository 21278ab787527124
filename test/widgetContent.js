import { summarizeVehicle } from '../src/features/Documents/vehicleSummary';
import { createWidgetContent } from '../src/features/Widgets/widgetContent';
import { buildDocument, buildVehicle } from './factories';

const summary = summarizeVehicle(
  buildVehicle(),
  [buildDocument({ expiryDate: '2027-01-13' })],
  new Date('2027-01-08T12:00:00-05:00'),
);

export const URGENT_CONTENT = createWidgetContent([summary]);
export const EMPTY_CONTENT = createWidgetContent([]);
