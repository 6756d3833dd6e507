import { router } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDriver } from '@/hooks/useServices';
import { CardList } from '@/ui/components/Card';
import { MenuItem } from '@/ui/components/MenuItem';

export function HelpMenu(): ReactElement {
  const { t } = useTranslation();
  const count = useStore(useDriver().account.feedback, (queue) => queue.length);
  return (
    <CardList>
      <MenuItem
        icon={MessageSquareText}
        title={t('feedback.title')}
        detail={count > 0 ? t('feedback.queued', { count }) : t('feedback.summary')}
        onPress={() => router.navigate('/settings/feedback/new')}
      />
      <MenuItem
        icon={ShieldCheck}
        title={t('privacy.title')}
        detail={t('privacy.summary')}
        onPress={() => router.navigate('/settings/privacy')}
      />
    </CardList>
  );
}
