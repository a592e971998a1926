import { useState, type ReactElement } from 'react';

import { openGuide } from '@/components/shared/contentLinks';
import { MedicalNotice } from '@/components/shared/MedicalNotice';
import {
  Chip,
  Column,
  ConfirmDialog,
  PressableScale,
  TabHeader,
  Text,
} from '@/components/shared/ui';
import { useStores } from '@/context/ServicesProvider';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import { spacing } from '@/theme';

export function CoachHeader(): ReactElement {
  const { t } = useLocalizer();
  const { startNewConversation } = useStores().coach;
  const hasMessages = useRecords(({ coachMessages }) => coachMessages.length > 0);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Column gap="sm">
      <TabHeader
        eyebrow={t('coach.eyebrow')}
        title={t('tabs.coach')}
        action={
          hasMessages && (
            <Chip
              icon="plus"
              label={t('coach.newConversation.button')}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <PressableScale role="link" hitSlop={spacing.xs} onPress={() => openGuide('pediatrician')}>
        <MedicalNotice>
          {' '}
          <Text preset="smallBold" color="primary">
            {t('common.whenToCall')}
          </Text>
        </MedicalNotice>
      </PressableScale>
      {isConfirming && (
        <ConfirmDialog
          title={t('coach.newConversation.title')}
          message={t('coach.newConversation.message')}
          confirmLabel={t('coach.newConversation.confirm')}
          onConfirm={startNewConversation}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}
