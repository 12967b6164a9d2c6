import type { ReactElement } from 'react';
import { LAST_DAY } from '@/core/basics/time/day';
import { fonts, radius, TOUCH_TARGET } from '@/src/theme/scales';
import { browserTextScale } from '@/src/theme/textScale';
import { useColors, useScheme } from '@/src/theme/theme';
import type { DatePickerProps } from './DatePicker.types';

export function DatePicker({
  label,
  value,
  onChange,
  min,
  max = LAST_DAY,
  chosen,
}: DatePickerProps): ReactElement {
  const colors = useColors();
  const scheme = useScheme();
  return (
    <input
      type="date"
      aria-label={label}
      value={value ?? ''}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        maxWidth: '100%',
        minHeight: TOUCH_TARGET,
        padding: '0 12px',
        borderRadius: radius.pill,
        border: `1px solid ${chosen ? colors.accent : colors.border}`,
        boxShadow: chosen ? `inset 0 0 0 1px ${colors.accent}` : undefined,
        background: chosen ? colors.tint : colors.card,
        color: colors.text,
        colorScheme: scheme,
        font: `${13 * browserTextScale()}px ${fonts.semibold}`,
      }}
    />
  );
}
