import { PAGE_MIME_TYPE } from '../src/constants/pages';
import { createDocumentRecord } from '../src/features/Documents/documentRecords';
import { updateVault } from '../src/features/Vault/updateVault';
import { addDays, getJamaicaDate } from '../src/utils/jamaicaTime';

const TYPES = ['registration', 'fitness', 'insurance', 'other'];
// `remainingDayCounts` has one entry for each document, in the order of TYPES.
const SAMPLE_VEHICLES = [
  {
    plate: '1234AB',
    make: 'Toyota',
    model: 'Axio',
    year: 2015,
    colour: 'Silver',
    remainingDayCounts: [234, 248, 5],
  },
  {
    plate: 'PD4821',
    make: 'Toyota',
    model: 'Probox',
    year: 2018,
    colour: 'White',
    remainingDayCounts: [23, 145, 305, 82],
  },
  {
    plate: 'RR0417',
    make: 'Honda',
    model: 'Fit',
    year: 2021,
    colour: 'Blue',
    remainingDayCounts: [190, 410, 120],
  },
];

/** Returns `vehicleCount` vehicles with four documents each, expiring through the coming year. */
export const listFleetVehicles = (vehicleCount) =>
  Array.from({ length: vehicleCount }, (_, index) => ({
    ...SAMPLE_VEHICLES[index % SAMPLE_VEHICLES.length],
    plate: `RR${1000 + index}`,
    remainingDayCounts: TYPES.map((type, typeIndex) => 2 + ((index * 37 + typeIndex * 91) % 363)),
  }));

/** Adds the `samples` that the garage lacks. `createPage(vehicle, fields)` returns a JPEG page. */
export const addSampleVehicles =
  (createPage, samples = SAMPLE_VEHICLES) =>
  (dispatch, getState, services) => {
    const now = services.clock.getNow();
    const timestamps = { createdAt: now.toISOString(), updatedAt: now.toISOString() };

    async function createDocument(vehicle, type, remainingDayCount, writeFile) {
      const fields = {
        vehicleId: vehicle.id,
        type,
        title: type === 'other' ? 'Road licence' : null,
        certificateNo: `${type[0].toUpperCase()}${vehicle.chassisNo.slice(-7)}`,
        issueDate: addDays(getJamaicaDate(now), Math.min(remainingDayCount - 364, -1)),
        expiryDate: addDays(getJamaicaDate(now), remainingDayCount),
        expiryTime: null,
        isShownToOfficer: true,
        source: 'scan',
      };
      const page = { ...(await createPage(vehicle, fields)), mime: PAGE_MIME_TYPE };
      return createDocumentRecord(
        services,
        { ...fields, pages: [page], original: null },
        writeFile,
      );
    }

    return dispatch(
      updateVault(async (records, writeFile) => {
        const vehicles = [...records.vehicles];
        const documents = [...records.documents];
        for (const [index, { remainingDayCounts, ...sample }] of samples.entries()) {
          if (vehicles.some(({ plate }) => plate === sample.plate)) continue;
          const chassisNo = `NZE161-${String(index + 1).padStart(7, '0')}`;
          const vehicle = {
            ...sample,
            ...timestamps,
            id: services.crypto.createId(),
            chassisNo,
            mvId: null,
          };
          vehicles.push(vehicle);
          for (const [typeIndex, dayCount] of remainingDayCounts.entries()) {
            documents.push(await createDocument(vehicle, TYPES[typeIndex], dayCount, writeFile));
          }
        }
        return { ...records, vehicles, documents };
      }),
    );
  };
