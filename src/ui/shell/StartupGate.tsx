import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { useFonts } from 'expo-font';
import { useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import { usePorts, useStartup } from '@/hooks/useServices';
import { createI18n } from '@/i18n';
import { AppServicesContext } from '@/providers/contexts';
import type { AppServices } from '@/services/appServices';
import { LoadFailure } from '@/ui/components/BlankSlate';
import { createPromptStore, PromptContext } from '@/ui/components/Prompt';
import { FIGURE_FONT } from '@/ui/theme';

import { LookProvider } from './LookProvider';

interface AppFailureProps {
  messageKey: 'common.startupFailed' | 'common.screenFailed';
  onRetry(): void;
}

/** Needs neither the app's services nor the router. */
export function AppFailure({ messageKey, onRetry }: AppFailureProps): ReactElement {
  const { systemLocale } = usePorts();
  const [i18n] = useState(() => createI18n(systemLocale));
  return (
    <I18nextProvider i18n={i18n}>
      <LookProvider theme="system" chosenTextScale={1}>
        <LoadFailure message={i18n.t(messageKey)} onRetry={onRetry} />
      </LookProvider>
    </I18nextProvider>
  );
}

function ServicesScope({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactElement {
  const theme = useStore(services.appearance, (appearance) => appearance.theme);
  const textScale = useStore(services.preferences, (preferences) => preferences.textScale);
  const [promptStore] = useState(createPromptStore);
  return (
    <AppServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <LookProvider theme={theme} chosenTextScale={textScale}>
          <PromptContext value={promptStore}>{children}</PromptContext>
        </LookProvider>
      </I18nextProvider>
    </AppServicesContext>
  );
}

/** Mounts its children once storage is open, so that no screen has to check. */
export function StartupGate({ children }: PropsWithChildren): ReactElement | null {
  const { openServices } = useStartup();
  const { hideSplashScreen } = usePorts();
  const [outcome, setOutcome] = useState<AppServices | 'failed' | null>(null);
  const [isFontLoaded, fontError] = useFonts({ [FIGURE_FONT]: BarlowSemiCondensed_600SemiBold });

  const startUp = useCallback(() => {
    openServices().then(setOutcome, () => setOutcome('failed'));
  }, [openServices]);
  useEffect(startUp, [startUp]);

  const isReady = outcome !== null && (isFontLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady, hideSplashScreen]);

  if (outcome === 'failed')
    return <AppFailure messageKey="common.startupFailed" onRetry={startUp} />;
  if (!isReady) return null;
  return <ServicesScope services={outcome}>{children}</ServicesScope>;
}
