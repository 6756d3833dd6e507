import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { THEME_CHOICES } from '@/core/contract/profile';
import { useAppServices } from '@/hooks/useServices';
import { TEXT_SCALES } from '@/services/preferences/preferences';
import { Card } from '@/ui/components/Card';
import { OptionGroup } from '@/ui/components/OptionGroup';
import { useSaveErrorPrompt } from '@/ui/interaction/useAction';

import { LanguageChoice } from './LanguageChoice';
import { usePreference } from './usePreference';

export function AppearanceSettings(): ReactElement {
  const { t } = useTranslation();
  const { appearance } = useAppServices();
  const [textScale, setTextScale] = usePreference('textScale');
  const showSaveError = useSaveErrorPrompt();
  return (
    <Card>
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
        value={textScale}
        onChange={setTextScale}
      />
    </Card>
  );
}
