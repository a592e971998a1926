import type { ReactElement } from 'react';

import { MomentList } from '@/components/moments/MomentList';
import { Button, Screen, Text } from '@/components/shared/ui';
import { useActions } from '@/hooks/useActions';
import { useLocalizer } from '@/hooks/useLocalizer';

import { SetupHeader } from './SetupHeader';

export function MomentsSetupScreen(): ReactElement {
  const { t } = useLocalizer();
  const { saveSettings } = useActions();
  return (
    <Screen
      header={<SetupHeader step={2} />}
      footer={
        <Button label={t('setup.finish')} onPress={() => saveSettings({ onboarded: true })} />
      }
    >
      <Text role="heading" preset="title">
        {t('setup.momentsTitle')}
      </Text>
      <MomentList />
    </Screen>
  );
}
