import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MedicalNotice } from '@/components/shared/MedicalNotice';
import { Button, Column, IconTile, MascotScene, Row, Screen, Text } from '@/components/shared/ui';
import { useLocalizer } from '@/hooks/useLocalizer';

const FEATURES = [
  { id: 'program', icon: { name: 'calendar-heart', tone: 'primary' } },
  { id: 'scripts', icon: { name: 'format-quote-open', tone: 'star' } },
  { id: 'privacy', icon: { name: 'lock-outline', tone: 'night' } },
] as const;

export function WelcomeScreen(): ReactElement {
  const { t } = useLocalizer();
  const { width, height } = useWindowDimensions();
  return (
    <Screen
      footer={<Button label={t('welcome.start')} onPress={() => router.navigate('/setup/child')} />}
    >
      <Column gap="lg" style={styles.introduction}>
        <MascotScene width={Math.round(Math.min(width * 0.8, height * 0.365))} />
        <Column gap="xs">
          <Text preset="eyebrow" color="textMuted" isCentered>
            {t('welcome.eyebrow')}
          </Text>
          <Text role="heading" preset="display" isCentered>
            {t('welcome.title')}
          </Text>
        </Column>
        {FEATURES.map(({ id, icon }) => (
          <Row key={id} gap="md">
            <IconTile {...icon} />
            <Column grows>
              <Text preset="bodyMedium">{t(`welcome.features.${id}.title`)}</Text>
              <Text preset="caption" color="textMuted">
                {t(`welcome.features.${id}.body`)}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
      <MedicalNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { flexGrow: 1, justifyContent: 'center' } });
