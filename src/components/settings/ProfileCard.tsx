import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard, ListRow, Mascot, Text } from '@/components/shared/ui';
import { createThemedStyles } from '@/context/ThemeProvider';
import { useChildProfile } from '@/hooks/useChild';
import { useToday } from '@/hooks/useDevice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { findInitial } from '@/lib/child';
import { radii } from '@/theme';

export function ProfileCard(): ReactElement {
  const styles = useStyles();
  const { t, formatDate } = useLocalizer();
  const { name, ageYears, startDate } = useChildProfile();
  const startKey = startDate > useToday() ? 'settings.startsOn' : 'settings.startedOn';
  const initial = findInitial(name);
  return (
    <ListCard>
      <ListRow
        leading={
          <View style={styles.avatar}>
            {initial ? (
              <Text preset="heading" color="primary" maxFontSizeMultiplier={1}>
                {initial}
              </Text>
            ) : (
              <Mascot size={38} />
            )}
          </View>
        }
        title={name || t('child.profileTitle')}
        subtitle={`${t('child.age', { count: ageYears })} · ${t(startKey, { date: formatDate(startDate, 'short') })}`}
        onPress={() => router.navigate('/settings/child')}
      />
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ softColors }) => ({
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: softColors.primary,
  },
}));
