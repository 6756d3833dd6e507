import { useTranslation } from 'react-i18next';

import { getFormats, type Formats } from '@/i18n/formats';

export function useFormats(): Formats {
  return getFormats(useTranslation().i18n.language);
}
