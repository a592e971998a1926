import { useState, type ReactElement } from 'react';
import { Keyboard, View, type LayoutChangeEvent } from 'react-native';
import { shallow } from 'zustand/shallow';

import { DeleteButton } from '@/components/shared/DeleteButton';
import {
  Button,
  NavigationHeader,
  Row,
  Screen,
  SegmentedControl,
  TextField,
} from '@/components/shared/ui';
import { useDiscardGuard } from '@/components/shared/useDiscardGuard';
import { useStores } from '@/context/ServicesProvider';
import { useToday } from '@/hooks/useDevice';
import { useKeyboardScroll } from '@/hooks/useKeyboardScroll';
import { useLocalizer } from '@/hooks/useLocalizer';
import { MAX_NOTE_LENGTH, type EventTimeError } from '@/lib/events';
import { exceedsLength } from '@/lib/text';
import type { EventSaveResult } from '@/stores/eventActions';
import type { WriteResult } from '@/stores/recordStore';
import type { EventInput } from '@/types';

import { EventTimeField } from './EventTimeField';
import { EventTypeField } from './EventTypeField';

const PLACES = ['home', 'out'] as const;
/** The height left for the form on the smallest phone, with the largest text. */
const MIN_VIEWPORT_HEIGHT = 300;

interface EventFormProps {
  title: string;
  initialValues: EventInput;
  onSave: (input: EventInput) => Promise<EventSaveResult>;
  /** Present for a saved event. A new one offers "Save and add another" instead. */
  onDelete?: () => Promise<WriteResult>;
}

export function EventForm({
  title,
  initialValues,
  onSave,
  onDelete,
}: EventFormProps): ReactElement {
  const { t, formatRelativeDate, formatTime } = useLocalizer();
  const { showSnackbar } = useStores().feedback;
  const today = useToday();
  const [baseline, setBaseline] = useState({ values: initialValues, isSaved: false });
  const [values, setValues] = useState(initialValues);
  const [timeError, setTimeError] = useState<EventTimeError>();
  const [saveCount, setSaveCount] = useState(0);
  const hasChanges = !shallow(values, baseline.values);
  const { discardDialog, closeForm } = useDiscardGuard(hasChanges);
  // While the time has an error, the error stays in view instead of the note.
  const scrollProps = useKeyboardScroll({ isEnabled: !timeError });

  function changeValues(changes: Partial<EventInput>): void {
    setValues((currentValues) => ({ ...currentValues, ...changes }));
  }

  function revealTimeError({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hiddenHeight = Math.max(0, layout.height - MIN_VIEWPORT_HEIGHT);
    if (timeError) scrollProps.ref.current?.scrollTo({ y: layout.y + hiddenHeight });
  }

  function startNextEvent(): void {
    const nextValues = { ...values, note: '' };
    setValues(nextValues);
    setBaseline({ values: nextValues, isSaved: true });
    scrollProps.ref.current?.scrollTo({ y: 0 });
  }

  async function saveEvent(onSaved: () => void): Promise<void> {
    Keyboard.dismiss();
    // After "Save and add another", an untouched form holds the event that was just saved.
    if (baseline.isSaved && !hasChanges) {
      showSnackbar({ title: t('eventForm.alreadySaved') });
      return onSaved();
    }
    const result = await onSave(values);
    setTimeError(result.timeError);
    setSaveCount(saveCount + 1);
    if (!result.ok) return;
    const details = [
      t(`eventTypes.${values.type}`),
      formatRelativeDate(values.localDate, today),
      formatTime(values.localTime),
    ];
    showSnackbar({ title: t('eventForm.saved'), body: details.join(' · ') });
    onSaved();
  }

  const isNoteTooLong = exceedsLength(values.note, MAX_NOTE_LENGTH);
  const deleteButton = onDelete && (
    <DeleteButton subject="event" onDelete={onDelete} onDeleted={closeForm} />
  );
  return (
    <Screen
      scrollProps={scrollProps}
      header={<NavigationHeader isForm title={title} action={deleteButton} />}
      footer={
        <Row wraps>
          {!onDelete && (
            <Button
              grows
              variant="outline"
              label={t('eventForm.saveAndAddAnother')}
              disabled={isNoteTooLong}
              onPress={() => saveEvent(startNextEvent)}
            />
          )}
          <Button
            grows
            label={t('common.save')}
            disabled={isNoteTooLong}
            onPress={() => saveEvent(closeForm)}
          />
        </Row>
      }
    >
      <EventTypeField value={values.type} onChange={(type) => changeValues({ type })} />
      {/* Remounting reveals and announces an error again when a second save has the same one. */}
      <View key={saveCount} onLayout={revealTimeError}>
        <EventTimeField
          value={values}
          error={timeError}
          onChange={(changes) => {
            changeValues(changes);
            setTimeError(undefined);
          }}
        />
      </View>
      <SegmentedControl
        label={t('eventForm.placeLabel')}
        options={PLACES.map((value) => ({ value, label: t(`places.${value}`) }))}
        value={values.place}
        onChange={(place) => changeValues({ place })}
      />
      <TextField
        multiline
        label={t('eventForm.noteLabel')}
        placeholder={t('eventForm.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        value={values.note}
        onChangeText={(note) => changeValues({ note })}
      />
      {discardDialog}
    </Screen>
  );
}
