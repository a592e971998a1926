import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ChildProfileForm } from '@/components/shared/ChildProfileForm';
import { Button, Screen, Text } from '@/components/shared/ui';
import { useDiscardGuard } from '@/components/shared/useDiscardGuard';
import { useActions } from '@/hooks/useActions';
import { useChildProfile } from '@/hooks/useChild';
import { useLocalizer } from '@/hooks/useLocalizer';
import { isValidProfile } from '@/lib/child';

import { SetupHeader } from './SetupHeader';

export function ChildSetupScreen(): ReactElement {
  const { t } = useLocalizer();
  const { saveChildProfile } = useActions();
  const savedProfile = useChildProfile();
  const [profile, setProfile] = useState(savedProfile);
  const { discardDialog } = useDiscardGuard(profile.name.trim() !== savedProfile.name);

  async function saveAndContinue(): Promise<void> {
    const result = await saveChildProfile(profile);
    if (result.ok) router.navigate('/setup/moments');
  }

  return (
    <Screen
      header={<SetupHeader step={1} />}
      footer={
        <Button
          label={t('setup.continue')}
          disabled={!isValidProfile(profile)}
          onPress={saveAndContinue}
        />
      }
    >
      <Text role="heading" preset="title">
        {t('setup.childTitle')}
      </Text>
      <ChildProfileForm profile={profile} onChange={setProfile} />
      {discardDialog}
    </Screen>
  );
}
