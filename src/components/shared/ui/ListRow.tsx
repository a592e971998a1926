import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';

import { createThemedStyles } from '@/context/ThemeProvider';
import { useHasLargeText } from '@/hooks/useDevice';
import { spacing, type ColorName } from '@/theme';

import { Icon, IconTile, type IconName, type TintedIcon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Decorative, so large text takes its space. */
  icon?: TintedIcon;
  leading?: ReactNode;
  /** Controls or values at the end of the row. Large text moves them below the title. */
  trailing?: ReactNode;
  /** A chevron by default when the row can be pressed. */
  indicator?: IconName | null;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  indicator = onPress ? 'chevron-right' : null,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon && !hasLargeText && <IconTile {...icon} />}
      {leading}
      <Column grows>
        <Text preset="bodyMedium" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text preset="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {hasLargeText && trailing && (
          <Row wraps spreads style={styles.stackedTrailing}>
            {trailing}
          </Row>
        )}
      </Column>
      {!hasLargeText && trailing}
      {indicator && <Icon name={indicator} color="textMuted" />}
    </>
  );

  if (!onPress) {
    // A labeled row is spoken as one element. Any other leaves its controls reachable.
    const label = accessibilityProps['aria-label'];
    return (
      <View accessible={label !== undefined} role="group" aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  stackedTrailing: { marginTop: spacing.xs },
}));
