import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Scheme } from '@/core/wallet/qrCode';
import type { Slot } from '@/services/wallet/codeStore';
import { ActionButton } from '@/ui/components/ActionButton';
import { Card, Divider } from '@/ui/components/Card';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { corner, gap, usePalette } from '@/ui/theme';

import { CodeImage } from './CodeImage';
import { useSlots } from './useSlots';

const THUMBNAIL_SIDE = 112;

/** The colours by which drivers know the schemes. */
const SCHEME_COLORS: Record<Scheme, string> = {
  fps: '#00A3A1',
  payme: '#DB0011',
  alipay: '#1677FF',
  wechat: '#07C160',
};

function Placeholder({ isEmpty }: { isEmpty: boolean }): ReactElement {
  const color = isEmpty ? 'link' : 'loss';
  const { t } = useTranslation();
  return (
    <View style={[styles.placeholder, { borderColor: usePalette().line }]}>
      <Glyph icon={isEmpty ? Plus : CircleAlert} color={color} size={32} />
      <Typography variant="strong" color={color} align="center">
        {t(isEmpty ? 'wallet.addCode' : 'wallet.unreadable')}
      </Typography>
    </View>
  );
}

export function SlotTile({ scheme }: { scheme: Scheme }): ReactElement {
  const { t } = useTranslation();
  const { status, code } = useSlots()[scheme];
  const isEmpty = status === 'empty';
  const name = t(`wallet.schemes.${scheme}`);
  const spokenLabels: Partial<Record<Slot['status'], string>> = {
    empty: t('wallet.addCodeFor', { scheme: name }),
    filled: t('wallet.showCode', { scheme: code?.label ? `${name} ${code.label}` : name }),
  };
  const openEditor = (): void => router.navigate(`/wallet/${scheme}/edit`);

  return (
    <Card style={styles.tile} testID={`slot-${scheme}`}>
      <Tappable
        aria-label={spokenLabels[status]}
        onPress={() => router.navigate(isEmpty ? `/wallet/${scheme}/new` : `/wallet/${scheme}`)}
        onLongPress={isEmpty ? undefined : openEditor}
        style={styles.face}
      >
        <Inline>
          <View style={[styles.dot, { backgroundColor: SCHEME_COLORS[scheme] }]} />
          <Typography variant="strong">{name}</Typography>
        </Inline>
        {code ? <CodeImage code={code} side={THUMBNAIL_SIDE} /> : <Placeholder isEmpty={isEmpty} />}
        {code?.label ? (
          <Typography variant="caption" color="quiet" align="center" numberOfLines={2}>
            {code.label}
          </Typography>
        ) : null}
      </Tappable>
      {!isEmpty && (
        <>
          <Divider />
          <ActionButton
            variant="link"
            icon={Pencil}
            label={t('common.edit')}
            aria-label={t('wallet.editCode', { scheme: name })}
            onPress={openEditor}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 0, gap: 0 },
  face: { flexGrow: 1, justifyContent: 'flex-start', padding: gap.md, gap: gap.sm },
  dot: { width: 12, height: 12, borderRadius: corner.pill },
  placeholder: {
    flexGrow: 1,
    minHeight: THUMBNAIL_SIDE + gap.xl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.xs,
    padding: gap.xs,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: corner.control,
  },
});
