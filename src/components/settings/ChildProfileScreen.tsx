import { useState, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';

import { ChildProfileForm } from '@/components/shared/ChildProfileForm';
import { Button, NavigationHeader, Screen } from '@/components/shared/ui';
import { useDiscardGuard } from '@/components/shared/useDiscardGuard';
import { useActions } from '@/hooks/useActions';
import { useChildProfile } from '@/hooks/useChild';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import { isValidProfile } from '@/lib/child';
import { countDoneDays } from '@/lib/program';

export function ChildProfileScreen(): ReactElement {
  const { t } = useLocalizer();
  const { saveChildProfile } = useActions();
  const hasDoneDay = useRecords(({ programDays }) => countDoneDays(programDays) > 0);
  const savedProfile = useChildProfile();
  const [profile, setProfile] = useState(savedProfile);
  const { discardDialog, closeForm } = useDiscardGuard(!shallow(profile, savedProfile));

  async function saveProfile(): Promise<void> {
    const result = await saveChildProfile(profile);
    if (result.ok) closeForm();
  }

  return (
    <Screen
      header={<NavigationHeader title={t('child.profileTitle')} />}
      footer={
        <Button
          label={t('common.save')}
          disabled={!isValidProfile(profile)}
          onPress={saveProfile}
        />
      }
    >
      <ChildProfileForm
        profile={profile}
        onChange={setProfile}
        startDateHint={hasDoneDay ? t('child.startDateHint') : undefined}
      />
      {discardDialog}
    </Screen>
  );
}
