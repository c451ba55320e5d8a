/** A non-breaking hyphen keeps `serial` on one line of a title. */
export function formatSerial(serial: string): string {
  return serial.replace('-', '\u2011');
}
