type VehicleCreatedListener = (vehicleId: string) => void;

/** Route parameters must be serialisable, so a picker's callback waits here for the form. */
let vehicleCreatedListener: VehicleCreatedListener | null = null;

export function setVehicleCreatedListener(listener: VehicleCreatedListener | null): void {
  vehicleCreatedListener = listener;
}

export function notifyVehicleCreated(vehicleId: string): void {
  vehicleCreatedListener?.(vehicleId);
}
