import type { ReactElement } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import { AGES_IN_YEARS, MAX_NAME_LENGTH } from '@/lib/child';
import type { ChildProfile } from '@/types';

import { DateTimeButton } from './DateTimeButton';
import { ChoiceTile, Column, Field, Grid, ListCard, ListRow, Switch, Text, TextField } from './ui';

interface ChildProfileFormProps {
  profile: ChildProfile;
  onChange: (profile: ChildProfile) => void;
  startDateHint?: string;
}

export function ChildProfileForm({
  profile,
  onChange,
  startDateHint,
}: ChildProfileFormProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Column gap="xl">
      <TextField
        label={t('child.nameLabel')}
        placeholder={t('common.yourChild')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
        value={profile.name}
        onChangeText={(name) => onChange({ ...profile, name })}
      />
      <Field label={t('child.ageLabel')}>
        <Grid
          role="radiogroup"
          aria-label={t('child.ageLabel')}
          columnCounts={[4, 2]}
          minCellWidth={30}
        >
          {AGES_IN_YEARS.map((ageYears) => (
            <ChoiceTile
              key={ageYears}
              label={t('child.age', { count: ageYears })}
              isSelected={ageYears === profile.ageYears}
              onSelect={() => onChange({ ...profile, ageYears })}
            >
              <Text preset="heading">{ageYears}</Text>
            </ChoiceTile>
          ))}
        </Grid>
      </Field>
      <ListCard>
        <ListRow
          icon={{ name: 'calendar-outline', tone: 'primary' }}
          title={t('child.startDate')}
          subtitle={startDateHint}
          trailing={
            <DateTimeButton
              variant="chip"
              mode="date"
              label={t('child.startDate')}
              value={profile.startDate}
              onChange={(startDate) => onChange({ ...profile, startDate })}
            />
          }
        />
        <ListRow
          icon={{ name: 'weather-night', tone: 'night' }}
          title={t('child.nightTraining')}
          subtitle={t('child.nightTrainingHint')}
          trailing={
            <Switch
              label={t('child.nightTraining')}
              value={profile.nightTraining}
              onChange={(nightTraining) => onChange({ ...profile, nightTraining })}
            />
          }
        />
      </ListCard>
    </Column>
  );
}
