import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { ActionButton } from '@/ui/components/ActionButton';
import { usePalette } from '@/ui/theme';

/** Pull to refresh, and a visible button that does the same. `refresh` must not reject. */
export function useRefreshControls(refresh: () => Promise<unknown>): {
  refreshControl: ReactElement<RefreshControlProps>;
  refreshButton: ReactElement;
} {
  const { t } = useTranslation();
  const palette = usePalette();
  const [trigger, setTrigger] = useState<'pull' | 'button' | null>(null);

  function startRefresh(newTrigger: typeof trigger): void {
    setTrigger(newTrigger);
    void refresh().then(() => setTrigger(null));
  }

  return {
    refreshControl: (
      <RefreshControl
        refreshing={trigger === 'pull'}
        onRefresh={() => startRefresh('pull')}
        tintColor={palette.link}
        colors={[palette.link]}
        progressBackgroundColor={palette.card}
      />
    ),
    refreshButton: (
      <ActionButton
        variant="link"
        icon={RefreshCw}
        label={t('info.refresh')}
        disabled={trigger !== null}
        onPress={() => startRefresh('button')}
      />
    ),
  };
}
