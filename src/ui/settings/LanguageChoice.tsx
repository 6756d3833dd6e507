import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LOCALES, type Locale } from '@/core/contract/profile';
import { useAppServices } from '@/hooks/useServices';
import { OptionGroup } from '@/ui/components/OptionGroup';
import { useSaveErrorPrompt } from '@/ui/interaction/useAction';

/** Each language is named in itself, so that a driver can find it from the other. */
const LANGUAGE_NAMES: Record<Locale, string> = { 'zh-Hant': '繁體中文', en: 'English' };

export function LanguageChoice({ hidesLabel }: { hidesLabel?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { appearance } = useAppServices();
  const showSaveError = useSaveErrorPrompt();
  return (
    <OptionGroup
      label={t('settings.language')}
      hidesLabel={hidesLabel}
      columnCount={2}
      options={LOCALES}
      getLabel={(locale) => LANGUAGE_NAMES[locale]}
      value={useStore(appearance, (state) => state.locale)}
      onChange={(locale) => appearance.choose({ locale }).catch(showSaveError)}
    />
  );
}
