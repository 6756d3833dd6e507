import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, type FieldProps } from './Field';
import { Inline } from './Inline';
import { RoundButton } from './RoundButton';
import { Typography } from './Typography';

interface CountInputProps extends FieldProps {
  value: number;
  min: number;
  max: number;
  onChange(count: number): void;
}

export function CountInput({
  value,
  min,
  max,
  onChange,
  ...fieldProps
}: CountInputProps): ReactElement {
  const { t } = useTranslation();
  const { label } = fieldProps;
  return (
    <Field {...fieldProps}>
      <Inline spread style={{ maxWidth: 180, columnGap: 0 }}>
        <RoundButton
          icon={Minus}
          label={t('common.decrease', { label })}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Typography variant="figure" aria-live="polite">
          {value}
        </Typography>
        <RoundButton
          icon={Plus}
          label={t('common.increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Inline>
    </Field>
  );
}
