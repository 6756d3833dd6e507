import type { Bilingual } from '@/core/contract/bilingual';

import codesJson from './journeyCodes.json';

const ORIGINS = new Map(Object.entries(codesJson.origins));
const ROUTES = new Map<string, Bilingual & { tunnelId?: string }>(Object.entries(codesJson.routes));

/** An unknown code shows as itself. */
export function describeJourneyOrigin(code: string): Bilingual {
  return ORIGINS.get(code) ?? { en: code };
}

export function describeJourneyRoute(code: string): { title: Bilingual; tunnelId?: string } {
  const { tunnelId, ...title } = ROUTES.get(code) ?? { en: code };
  return { title, tunnelId };
}
