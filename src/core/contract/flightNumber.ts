/** A two-character IATA or three-letter ICAO airline code, up to four digits, and a suffix letter. */
const FLIGHT_NUMBER = /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])0*(\d{1,4}[A-Z]?)$/;

/** `cx 005` as `CX5`, the one form in which flight numbers are stored and compared. */
export function normalizeFlightNumber(text: string): string | null {
  const match = FLIGHT_NUMBER.exec(text.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase());
  return match ? `${match[1]}${match[2]}` : null;
}
