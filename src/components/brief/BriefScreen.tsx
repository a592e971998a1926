import { useState, type ReactElement } from 'react';

import { DocumentActions } from '@/components/shared/DocumentActions';
import { DocumentPreview } from '@/components/shared/DocumentPreview';
import {
  Chip,
  NavigationHeader,
  OptionSheet,
  Row,
  Screen,
  Text,
  TextField,
} from '@/components/shared/ui';
import { useDiscardGuard } from '@/components/shared/useDiscardGuard';
import { useActions } from '@/hooks/useActions';
import { useBrief } from '@/hooks/useBrief';
import { useKeyboardScroll } from '@/hooks/useKeyboardScroll';
import { useLocalizer } from '@/hooks/useLocalizer';
import { MAX_CAREGIVER_NOTE_LENGTH } from '@/lib/brief';
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '@/lib/language';
import { exceedsLength } from '@/lib/text';

export function BriefScreen(): ReactElement {
  const { t, language: interfaceLanguage } = useLocalizer();
  const { saveSettings } = useActions();
  const { document, language, note, isNoteUnsaved, changeNote } = useBrief();
  const { discardDialog } = useDiscardGuard(isNoteUnsaved);
  const scrollProps = useKeyboardScroll();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <Screen
      scrollProps={scrollProps}
      header={<NavigationHeader title={t('brief.title')} />}
      footer={
        <DocumentActions
          document={document}
          disabled={exceedsLength(note, MAX_CAREGIVER_NOTE_LENGTH)}
        />
      }
    >
      <Row wraps spreads>
        <Text color="textMuted">{t('brief.previewLabel')}</Text>
        <Chip
          icon="translate"
          label={LANGUAGE_NAMES[language]}
          accessibilityLabel={`${t('brief.languageLabel')}, ${LANGUAGE_NAMES[language]}`}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </Row>
      <DocumentPreview document={document} />
      <Text preset="caption" color="textMuted">
        {t('brief.favoritesHint')}
      </Text>
      <TextField
        multiline
        label={t('brief.noteLabel')}
        placeholder={t('brief.notePlaceholder')}
        maxLength={MAX_CAREGIVER_NOTE_LENGTH}
        value={note}
        onChangeText={changeNote}
      />
      {isChoosingLanguage && (
        <OptionSheet
          title={t('brief.languageLabel')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onSelect={(selected) =>
            saveSettings({ briefLanguage: selected === interfaceLanguage ? null : selected })
          }
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
