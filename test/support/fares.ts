/** The specification's test table, with none of the optional fields. */
export const buildFareTable = (fields = {}) => ({
  taxiType: 'urbanTaxi',
  version: 'test',
  flagFallHkd: 29,
  flagKm: 2,
  step1Hkd: 2.1,
  step2Hkd: 1.4,
  thresholdHkd: 102.5,
  stepMeters: 200,
  waitStepMin: 1,
  baggageHkd: 6,
  animalHkd: 5,
  ...fields,
});

/** Taxi type, kilometres, minutes of waiting and fare, under the tariff of 14 July 2024. */
export const TARIFF_EXAMPLES = [
  ['urbanTaxi', 2, 0, 29],
  ['urbanTaxi', 2.001, 0, 31.1],
  ['urbanTaxi', 5, 0, 60.5],
  ['urbanTaxi', 2.2, 0, 31.1],
  ['urbanTaxi', 9, 0, 102.5],
  ['urbanTaxi', 9.2, 0, 103.9],
  ['ntTaxi', 8, 0, 82.5],
  ['lantauTaxi', 20, 0, 195],
  ['urbanTaxi', 5, 5, 71],
  ['urbanTaxi', 2, 3, 35.3],
  ['urbanTaxi', 1, 3, 29],
  ['urbanTaxi', 1, 6, 31.1],
];

/** The amount and method of each fare that has reached the server. */
export async function fetchLoggedFares(account) {
  const { shifts } = (await account.get('/changes?after=0')).body;
  return shifts
    .flatMap((shift) => shift.incomeLines)
    .filter((line) => line.deletedAt === null)
    .map((line) => [line.amountHkd, line.method]);
}
