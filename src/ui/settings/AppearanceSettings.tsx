import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { THEME_CHOICES } from '@/core/contract/profile';
import { useAppServices } from '@/hooks/useServices';
import { TEXT_SCALES } from '@/services/preferences/preferences';
import { OptionGroup } from '@/ui/components/OptionGroup';
import { useSaveErrorPrompt } from '@/ui/interaction/useAction';

import { LanguageChoice } from './LanguageChoice';

export function AppearanceSettings(): ReactElement {
  const { t } = useTranslation();
  const { appearance, preferences } = useAppServices();
  const showSaveError = useSaveErrorPrompt();
  return (
    <>
      <LanguageChoice />
      <OptionGroup
        label={t('settings.theme')}
        options={THEME_CHOICES}
        getLabel={(theme) => t(`settings.themes.${theme}`)}
        value={useStore(appearance, (state) => state.theme)}
        onChange={(theme) => appearance.choose({ theme }).catch(showSaveError)}
      />
      <OptionGroup
        label={t('settings.textSize')}
        options={TEXT_SCALES}
        getLabel={(scale) => `${scale * 100}%`}
        value={useStore(preferences, (state) => state.textScale)}
        onChange={(textScale) =>
          preferences.update((current) => ({ ...current, textScale })).catch(showSaveError)
        }
      />
    </>
  );
}
