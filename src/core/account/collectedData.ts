/** What the Privacy screen lists. The iOS privacy manifest is type-checked against it. */
export const COLLECTED_DATA = [
  { category: 'contactInfo', isLinked: true },
  { category: 'userContent', isLinked: true },
  { category: 'identifiers', isLinked: true },
  { category: 'purchases', isLinked: true },
  { category: 'location', isLinked: false },
] as const;

export type CollectedData = (typeof COLLECTED_DATA)[number];
