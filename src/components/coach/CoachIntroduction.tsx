import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, ListCard, ListRow, MascotScene, Text } from '@/components/shared/ui';
import { useStores } from '@/context/ServicesProvider';
import { useLocalizer } from '@/hooks/useLocalizer';

const STARTER_IDS = ['refusal', 'accidents', 'poop'] as const;

export function CoachIntroduction(): ReactElement {
  const { t } = useLocalizer();
  const { sendMessage } = useStores().coach;
  return (
    <Column gap="md" style={styles.container}>
      <MascotScene width={150} />
      <Text role="heading" preset="heading" isCentered>
        {t('coach.introduction')}
      </Text>
      <ListCard>
        {STARTER_IDS.map((id) => t(`coach.starters.${id}`)).map((question) => (
          <ListRow
            key={question}
            title={question}
            indicator="arrow-up"
            onPress={() => sendMessage(question)}
          />
        ))}
      </ListCard>
      <Text preset="caption" color="textMuted" isCentered>
        {t('coach.privacyNotice')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, justifyContent: 'center' } });
