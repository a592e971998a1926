import { useMemo, useState } from 'react';

import { buildBriefDocument } from '@/i18n/briefDocument';
import { createLocalizer } from '@/i18n/localizer';
import { MAX_CAREGIVER_NOTE_LENGTH } from '@/lib/brief';
import type { ShareableDocument } from '@/lib/document/model';
import type { Language } from '@/lib/language';
import { exceedsLength } from '@/lib/text';

import { useActions } from './useActions';
import { useChildProfile } from './useChild';
import { useDevice } from './useDevice';
import { useRecords } from './useRecords';

interface Brief {
  document: ShareableDocument;
  language: Language;
  note: string;
  /** True while the note is too long, or after its save has failed. */
  isNoteUnsaved: boolean;
  /** Saves the note as it is typed, unless it is too long. */
  changeNote: (note: string) => void;
}

export function useBrief(): Brief {
  const { saveSettings } = useActions();
  const { settings, favoriteIds, moments } = useRecords((records) => records);
  const deviceSettings = useDevice((state) => state.settings);
  const childName = useChildProfile().name;
  const [note, setNote] = useState(settings.caregiverNote);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const languageTag = settings.briefLanguage ?? settings.language;
  const localizer = useMemo(
    () => createLocalizer(languageTag, deviceSettings),
    [languageTag, deviceSettings],
  );

  return {
    document: buildBriefDocument(localizer, { childName, favoriteIds, moments, note }),
    language: localizer.language,
    note,
    isNoteUnsaved: hasSaveFailed || exceedsLength(note, MAX_CAREGIVER_NOTE_LENGTH),
    changeNote(caregiverNote) {
      setNote(caregiverNote);
      if (exceedsLength(caregiverNote, MAX_CAREGIVER_NOTE_LENGTH)) return;
      void saveSettings({ caregiverNote }).then((result) => setHasSaveFailed(!result.ok));
    },
  };
}
