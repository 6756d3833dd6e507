import type { Coordinates } from '@/core/geo';

export interface BigVenue {
  /** Approximate. It only ranks venues. */
  seats: number;
  /** For venues that the feed leaves without coordinates. */
  position?: Coordinates;
}

const BIG_VENUES = new Map<string, BigVenue>([
  ['Hong Kong Stadium', { seats: 40_000, position: { lat: 22.2737, lng: 114.1887 } }],
  ['Hong Kong Coliseum', { seats: 12_500, position: { lat: 22.3014, lng: 114.182 } }],
  ['Queen Elizabeth Stadium', { seats: 3500, position: { lat: 22.2752, lng: 114.1789 } }],
  ['Hong Kong Cultural Centre (Concert Hall)', { seats: 2000 }],
  ['Hong Kong Cultural Centre (Grand Theatre)', { seats: 1700 }],
  ['Hong Kong City Hall (Concert Hall)', { seats: 1400 }],
  ['Sha Tin Town Hall (Auditorium)', { seats: 1400 }],
  ['Tsuen Wan Town Hall (Auditorium)', { seats: 1400 }],
  ['Tuen Mun Town Hall (Auditorium)', { seats: 1400 }],
  ['East Kowloon Cultural Centre (The Hall)', { seats: 1200 }],
  ['Ko Shan Theatre (Theatre)', { seats: 1000 }],
  ['Kwai Tsing Theatre (Auditorium)', { seats: 900 }],
  ['Yuen Long Theatre (Auditorium)', { seats: 900 }],
]);

export function findBigVenue(englishName: string): BigVenue | undefined {
  return BIG_VENUES.get(englishName.replace(' (Arena)', ''));
}
