/**
 * Returns the vehicles, documents and passes of a backup's `manifest` that `records` lack. Those of
 * a plate that is already in the garage are moved to that vehicle.
 */
export function planRestore(records, manifest) {
  const localIds = new Set(
    [...records.vehicles, ...records.documents, ...records.passes].map(({ id }) => id),
  );
  const localIdsByPlate = new Map(records.vehicles.map(({ plate, id }) => [plate, id]));
  const targetVehicleIds = new Map(
    manifest.vehicles.map(({ id, plate }) => [
      id,
      localIds.has(id) ? id : (localIdsByPlate.get(plate) ?? id),
    ]),
  );
  const listMissingChildren = (children) =>
    children
      .filter(({ id }) => !localIds.has(id))
      .map((child) => ({ ...child, vehicleId: targetVehicleIds.get(child.vehicleId) }));

  return {
    vehicles: manifest.vehicles.filter(({ id }) => !localIds.has(targetVehicleIds.get(id))),
    documents: listMissingChildren(manifest.documents),
    passes: listMissingChildren(manifest.passes),
  };
}
