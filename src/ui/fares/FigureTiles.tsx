import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';

import { MAX_EXTRA_COUNT } from '@/core/fares/estimate';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { useFocusedFieldRef } from '@/ui/components/ScrollArea';
import { Tappable } from '@/ui/components/Tappable';
import { Typography, useFontStyle } from '@/ui/components/Typography';
import { corner, gap, usePalette } from '@/ui/theme';

const MAX_INPUT_LENGTH = 16;

interface InputTileProps {
  label: string;
  value: string;
  onChange(text: string): void;
  error: string | undefined;
  /** Shown after the figure. Without one, the figure is in dollars. */
  unit?: string;
  /** Limits large text in a tile that is pinned to the screen. */
  maxScale?: number;
}

/** A card that holds one typed figure. A tap anywhere on it opens the keyboard. */
export function InputTile({
  label,
  value,
  onChange,
  error,
  unit,
  maxScale,
}: InputTileProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const tileRef = useFocusedFieldRef(isFocused);
  const { fontFamily, fontSize } = useFontStyle('figure');
  const restingBorder = isFocused ? palette.ink : palette.card;
  return (
    <Pressable
      ref={tileRef}
      accessible={false}
      tabIndex={-1}
      onPress={() => input.current?.focus()}
      style={[
        styles.tile,
        { backgroundColor: palette.card, borderColor: error ? palette.loss : restingBorder },
      ]}
    >
      <Typography variant="caption" color="quiet" maxScale={maxScale}>
        {label}
      </Typography>
      <Inline style={!unit && styles.unitFirst}>
        <TextInput
          ref={input}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="decimal"
          enterKeyHint="done"
          inputAccessoryViewButtonLabel={t('common.done')}
          maxLength={MAX_INPUT_LENGTH}
          selectTextOnFocus
          allowFontScaling={false}
          placeholder="0"
          placeholderTextColor={palette.quiet}
          style={[styles.input, { fontFamily, fontSize, color: palette.ink }]}
        />
        <Typography
          variant={unit ? 'body' : 'figureSmall'}
          color="quiet"
          maxScale={maxScale}
          style={styles.unit}
        >
          {unit ?? 'HK$'}
        </Typography>
      </Inline>
      {error ? (
        <Typography
          role="alert"
          variant="captionStrong"
          color="loss"
          maxScale={maxScale}
          style={styles.error}
        >
          {error}
        </Typography>
      ) : null}
    </Pressable>
  );
}

interface CountTileProps {
  label: string;
  value: number;
  onChange(count: number): void;
}

export function CountTile({ label, value, onChange }: CountTileProps): ReactElement {
  const { t } = useTranslation();
  const { card } = usePalette();

  function renderStep(icon: LucideIcon, name: string, count: number): ReactElement {
    const isDisabled = count < 0 || count > MAX_EXTRA_COUNT;
    return (
      <Tappable
        aria-label={name}
        disabled={isDisabled}
        onPress={() => onChange(count)}
        style={styles.step}
      >
        <Glyph icon={icon} color={isDisabled ? 'line' : 'ink'} size={24} />
      </Tappable>
    );
  }

  return (
    <View style={[styles.tile, { backgroundColor: card, borderColor: card }]}>
      <Typography variant="caption" color="quiet">
        {label}
      </Typography>
      <Inline spread style={styles.steps}>
        {renderStep(Minus, t('common.decrease', { label }), value - 1)}
        <Typography variant="figure" aria-live="polite">
          {value}
        </Typography>
        {renderStep(Plus, t('common.increase', { label }), value + 1)}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    borderRadius: corner.card,
    borderWidth: 2,
    paddingHorizontal: gap.md + 2,
    paddingTop: gap.xs + 2,
  },
  unitFirst: { flexDirection: 'row-reverse' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  unit: { flexShrink: 0 },
  error: { paddingBottom: gap.sm },
  steps: { marginHorizontal: -gap.md },
  step: { alignItems: 'center' },
});
