import { useState, type ReactElement } from 'react';

import { DateTimeButton } from '@/components/shared/DateTimeButton';
import { DeleteButton } from '@/components/shared/DeleteButton';
import {
  Button,
  Chip,
  Field,
  NavigationHeader,
  Row,
  Screen,
  TextField,
} from '@/components/shared/ui';
import { useDiscardGuard } from '@/components/shared/useDiscardGuard';
import { useLocalizer } from '@/hooks/useLocalizer';
import {
  CUSTOM_MOMENT_SUGGESTIONS,
  DEFAULT_CUSTOM_MOMENT_TIME,
  MAX_MOMENT_LABEL_LENGTH,
} from '@/lib/moments';
import { exceedsLength, isBlank } from '@/lib/text';
import type { MomentInput } from '@/stores/momentActions';
import type { WriteResult } from '@/stores/recordStore';

interface MomentFormProps {
  title: string;
  initialValues: Partial<MomentInput>;
  onSave: (input: MomentInput) => Promise<WriteResult>;
  onDelete?: () => Promise<WriteResult>;
}

export function MomentForm({
  title,
  initialValues,
  onSave,
  onDelete,
}: MomentFormProps): ReactElement {
  const { t } = useLocalizer();
  const initialLabel = initialValues.label ?? '';
  const [label, setLabel] = useState(initialLabel);
  // `suggestedTime` applies only while `chosenTime` is undefined.
  const [chosenTime, setChosenTime] = useState(initialValues.time);
  const [suggestedTime, setSuggestedTime] = useState(DEFAULT_CUSTOM_MOMENT_TIME);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const { discardDialog, closeForm } = useDiscardGuard(
    label !== initialLabel || chosenTime !== initialValues.time,
  );
  const time = chosenTime ?? suggestedTime;

  async function saveMoment(): Promise<void> {
    setHasTriedSaving(true);
    if (!isBlank(label) && (await onSave({ label, time })).ok) closeForm();
  }

  const deleteButton = onDelete && (
    <DeleteButton subject="moment" onDelete={onDelete} onDeleted={closeForm} />
  );
  return (
    <Screen
      header={<NavigationHeader isForm title={title} action={deleteButton} />}
      footer={
        <Button
          label={t('common.save')}
          disabled={exceedsLength(label, MAX_MOMENT_LABEL_LENGTH)}
          onPress={saveMoment}
        />
      }
    >
      <TextField
        label={t('moments.nameLabel')}
        returnKeyType="done"
        maxLength={MAX_MOMENT_LABEL_LENGTH}
        error={hasTriedSaving && isBlank(label) ? t('moments.nameRequired') : undefined}
        value={label}
        onChangeText={setLabel}
      />
      <Row wraps>
        {CUSTOM_MOMENT_SUGGESTIONS.map((suggestion) => (
          <Chip
            key={suggestion.id}
            label={t(`moments.suggestions.${suggestion.id}`)}
            onPress={() => {
              setLabel(t(`moments.suggestions.${suggestion.id}`));
              setSuggestedTime(suggestion.time);
            }}
          />
        ))}
      </Row>
      <Field label={t('common.time')}>
        <DateTimeButton
          variant="field"
          mode="time"
          label={t('common.time')}
          value={time}
          onChange={setChosenTime}
        />
      </Field>
      {discardDialog}
    </Screen>
  );
}
