import { upgradeFormat } from '@/db/formatUpgrades';
import { createI18n } from '@/i18n';

import { createBackend } from './backend/backend';
import type { PhoneContext } from './context';
import type { DevicePorts } from './ports';
import { createAppearance, type Appearance } from './preferences/appearance';
import { openPreferences } from './preferences/preferences';
import { createEmailSignIn, type EmailSignIn } from './session/emailSignIn';
import { openSession, type Session } from './session/session';

export interface AppServices extends PhoneContext {
  session: Session;
  emailSignIn: EmailSignIn;
  appearance: Appearance;
}

export async function openAppServices(ports: DevicePorts): Promise<AppServices> {
  const phoneStorage = ports.openStorage('phone');
  await upgradeFormat(phoneStorage);
  const preferences = await openPreferences(phoneStorage);
  const i18n = createI18n(preferences.getState().locale ?? ports.systemLocale);
  const phone: PhoneContext = { ports, phoneStorage, preferences, i18n };
  const session = await openSession(phone);
  return {
    ...phone,
    session,
    emailSignIn: createEmailSignIn(createBackend(ports.http), session),
    appearance: createAppearance(phone, session),
  };
}
