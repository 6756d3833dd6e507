import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LOCALES, type Locale } from '@/core/contract/profile';
import { useAppServices } from '@/hooks/useServices';
import { speakLine } from '@/services/account/spokenLines';
import { Card } from '@/ui/components/Card';
import { OptionGroup } from '@/ui/components/OptionGroup';

import { usePreference } from './usePreference';

const SAMPLE_LINE = { method: 'cash', amountHkd: 60.5 } as const;

export function SpeechSettings(): ReactElement {
  const { t } = useTranslation();
  const services = useAppServices();
  const [speechLocale, setSpeechLocale] = usePreference('speechLocale');
  const [isVoiceMissing, setIsVoiceMissing] = useState(false);

  function chooseLocale(locale: Locale | null): void {
    setSpeechLocale(locale);
    setIsVoiceMissing(false);
    if (locale) speakLine(services, SAMPLE_LINE, locale).catch(() => setIsVoiceMissing(true));
  }

  return (
    <Card>
      <OptionGroup
        label={t('settings.speech')}
        hint={t('settings.speechHint')}
        error={isVoiceMissing ? t('settings.voiceMissing') : undefined}
        options={[null, ...LOCALES]}
        getLabel={(locale) => t(`settings.speechLocales.${locale ?? 'off'}`)}
        value={speechLocale}
        onChange={chooseLocale}
      />
    </Card>
  );
}
