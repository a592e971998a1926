import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radii, spacing } from '@/theme';

import { Icon, type TintedIcon } from './Icon';
import { Column, Row } from './layout';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface BannerProps {
  icon: TintedIcon;
  message: string;
  action: { label: string; onPress: () => unknown };
}

export function Banner({ icon, message, action }: BannerProps): ReactElement {
  const { softColors } = useTheme();
  useAnnouncement(message);
  return (
    <Row alignsTop style={[styles.banner, { backgroundColor: softColors[icon.tone] }]}>
      <Icon name={icon.name} color={icon.tone} />
      <Column grows>
        <Text>{message}</Text>
        <PressableScale
          hitSlop={{ top: spacing.sm }}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text preset="bodyBold" color={icon.tone}>
            {action.label}
          </Text>
        </PressableScale>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, paddingBottom: 0, borderRadius: radii.control },
  action: { alignSelf: 'flex-start', paddingTop: 4, paddingBottom: spacing.md },
});
