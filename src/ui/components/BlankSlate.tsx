import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { gap, usePalette } from '@/ui/theme';

import { ActionButton } from './ActionButton';
import { Glyph } from './Glyph';
import { Typography } from './Typography';

interface BlankSlateProps {
  icon: LucideIcon;
  title?: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

/** Stands in place of content that is absent, and offers the next step. */
export function BlankSlate({ icon, title, message, action }: BlankSlateProps): ReactElement {
  return (
    <View style={styles.slate}>
      <Glyph icon={icon} color="quiet" size={40} />
      {title ? (
        <Typography variant="heading" align="center">
          {title}
        </Typography>
      ) : null}
      {message ? (
        <Typography color="quiet" align="center">
          {message}
        </Typography>
      ) : null}
      {action && <ActionButton variant="pill" {...action} />}
    </View>
  );
}

export function LoadFailure({
  message,
  onRetry,
}: {
  message: string;
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <BlankSlate
      icon={CircleAlert}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function Spinner({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.slate}>
      <ActivityIndicator
        size="large"
        color={usePalette().link}
        aria-label={label ?? t('common.loading')}
      />
      {label ? (
        <Typography variant="heading" align="center">
          {label}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  slate: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.md,
    paddingVertical: gap.xl,
    paddingHorizontal: gap.lg,
  },
});
