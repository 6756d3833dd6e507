import { APPLE_APP_LINK } from '@/core/contract/apple';

/** On Android the router also receives Apple's return link, and would leave Sign-in for it. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(APPLE_APP_LINK) ? null : path;
}
