/** The one list behind both the Privacy screen and the iOS privacy manifest. */
export const COLLECTED_DATA = [
  { category: 'contactInfo', isLinked: true },
  { category: 'userContent', isLinked: true },
  { category: 'identifiers', isLinked: true },
  { category: 'purchases', isLinked: true },
  { category: 'location', isLinked: false },
] as const;

export type DataCategory = (typeof COLLECTED_DATA)[number]['category'];
