import { useState, type ReactElement } from 'react';

import {
  Button,
  Card,
  Field,
  ListItem,
  NavigationHeader,
  Screen,
  Section,
  Text,
  TextInput,
} from '@/components/shared/ui';
import { useStores } from '@/context/ServicesProvider';
import { useKeyboardScroll } from '@/hooks/useKeyboardScroll';
import { useLocalizer } from '@/hooks/useLocalizer';

const CONFIRMATION_WORD = 'DELETE';
const DELETED_ITEM_IDS = ['profile', 'log', 'reminders'] as const;

export function DeleteAllScreen(): ReactElement {
  const { t } = useLocalizer();
  const { deleteAllData } = useStores().session;
  const scrollProps = useKeyboardScroll();
  const [text, setText] = useState('');
  const isConfirmed = text.trim().toUpperCase() === CONFIRMATION_WORD;
  const inputLabel = t('deleteAll.inputLabel', { word: CONFIRMATION_WORD });
  return (
    <Screen
      scrollProps={scrollProps}
      header={<NavigationHeader title={t('deleteAll.title')} />}
      footer={
        <Button
          variant="danger"
          label={t('deleteAll.confirm')}
          disabled={!isConfirmed}
          onPress={deleteAllData}
        />
      }
    >
      <Card tone="danger">
        <Text role="heading" preset="heading">
          {t('deleteAll.heading')}
        </Text>
        <Section title={t('deleteAll.listTitle')} color="danger" gap="xs">
          {DELETED_ITEM_IDS.map((id) => (
            <ListItem key={id}>{t(`deleteAll.items.${id}`)}</ListItem>
          ))}
        </Section>
        <Text>{t('deleteAll.noBackup')}</Text>
      </Card>
      <Field label={inputLabel}>
        <TextInput
          label={inputLabel}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          value={text}
          onChangeText={setText}
        />
      </Field>
    </Screen>
  );
}
