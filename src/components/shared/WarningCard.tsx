import type { ReactElement } from 'react';

import type { Warning } from '@/data/search';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useEmergencyNumberText } from '@/hooks/useHelplines';
import { useLocalizer } from '@/hooks/useLocalizer';
import { getGuide } from '@/lib/content';
import { requiresImmediateHelp } from '@/lib/search/signs';

import { openGuide } from './contentLinks';
import { HelplineButtons } from './HelplineButtons';
import { GUIDE_ICONS } from './icons';
import { Button, Card, Column, FontScaleLimit, Icon, Row, Text } from './ui';

interface WarningCardProps {
  warning: Warning;
  isAnnounced: boolean;
}

export function WarningCard({ warning, isAnnounced }: WarningCardProps): ReactElement {
  const { t, content } = useLocalizer();
  const emergencyNumber = useEmergencyNumberText();
  const title = t(`coach.warnings.${warning}.title`);
  const tone = requiresImmediateHelp(warning) ? 'danger' : 'star';
  const guideId = warning === 'caregiver' ? 'temper' : 'pediatrician';
  useAnnouncement(isAnnounced ? title : undefined);

  return (
    <FontScaleLimit>
      <Card tone={tone}>
        <Column gap="xs">
          <Row>
            <Icon name={GUIDE_ICONS[guideId].name} color={tone} />
            <Text role="heading" preset="section" color={tone}>
              {title}
            </Text>
          </Row>
          <Text>{t(`coach.warnings.${warning}.body`, { emergencyNumber })}</Text>
        </Column>
        {requiresImmediateHelp(warning) && (
          <HelplineButtons includesChildhelp={warning === 'caregiver'} />
        )}
        <Button
          variant="surface"
          label={getGuide(content, guideId).title}
          onPress={() => openGuide(guideId)}
        />
      </Card>
    </FontScaleLimit>
  );
}
