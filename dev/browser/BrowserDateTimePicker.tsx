import { useState, type ReactElement } from 'react';

import { Button, Sheet } from '@/components/shared/ui';
import { useTheme } from '@/context/ThemeProvider';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { DateTimePickerProps } from '@/services/services';
import { radii, spacing } from '@/theme';
import { fontFamilies } from '@/typography';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const [selectedValue, setSelectedValue] = useState<string | null>(value);
  return (
    <Sheet title={title} onClose={onDismiss} hasDraggableContent>
      <input
        required
        type={mode}
        aria-label={t(`common.${mode}`)}
        min={mode === 'date' ? '2000-01-01' : undefined}
        max={mode === 'date' ? '2100-12-31' : undefined}
        defaultValue={value}
        onChange={({ target }) => setSelectedValue(target.validity.valid ? target.value : null)}
        style={{
          padding: spacing.lg,
          border: `1px solid ${colors.border}`,
          borderRadius: radii.card,
          outlineColor: colors.primary,
          background: colors.surface,
          color: colors.text,
          font: `30px ${fontFamilies.medium}`,
          textAlign: 'center',
        }}
      />
      <Button
        label={t('common.done')}
        disabled={selectedValue === null}
        onPress={() => onConfirm(selectedValue ?? value)}
      />
    </Sheet>
  );
}
