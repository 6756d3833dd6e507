import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { Tappable } from '@/ui/components/Tappable';
import { useFontStyle } from '@/ui/components/Typography';
import { corner, gap, TAP_SIZE, usePalette } from '@/ui/theme';

/** Keeps the placeholder whole on a 320 dp screen. */
const MAX_SCALE = 1.25;

interface SearchInputProps {
  label: string;
  value: string;
  onChange(query: string): void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fontSize } = useFontStyle('body', value === '' ? MAX_SCALE : undefined);
  return (
    <Inline style={[styles.box, { backgroundColor: palette.card, borderColor: palette.line }]}>
      <Glyph icon={Search} color="quiet" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.quiet}
        value={value}
        onChangeText={onChange}
        allowFontScaling={false}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[styles.input, { fontSize, color: palette.ink }]}
      />
      {value !== '' && (
        <Tappable
          aria-label={t('info.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clear}
        >
          <Glyph icon={X} />
        </Tappable>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: corner.control, borderWidth: 2, paddingLeft: gap.md },
  input: { flex: 1, minWidth: 0, minHeight: TAP_SIZE, outlineWidth: 0, outlineStyle: 'solid' },
  clear: { alignItems: 'center' },
});
