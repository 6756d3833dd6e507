import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { gap, usePalette } from '@/ui/theme';

import { ActionButton } from './ActionButton';
import { Card } from './Card';
import { Glyph } from './Glyph';
import { Inline } from './Inline';
import { Typography } from './Typography';

interface NoticeProps {
  message: string;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

/** A caution that stays on the page, with the step that deals with it. */
export function Notice({ message, icon = TriangleAlert, action }: NoticeProps): ReactElement {
  return (
    <Card style={[styles.notice, { backgroundColor: usePalette().cautionGround }]}>
      <Inline>
        <Glyph icon={icon} color="caution" />
        <Typography role="alert" color="caution">
          {message}
        </Typography>
      </Inline>
      {action && <ActionButton variant="pill" style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { padding: gap.md },
  action: { alignSelf: 'flex-end' },
});
