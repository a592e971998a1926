import type { ReactElement } from 'react';

import { navigateBack } from '@/components/navigation/navigateBack';
import { Column, IconButton, ProgressSegments, Row, Text } from '@/components/shared/ui';
import { useLocalizer } from '@/hooks/useLocalizer';

const STEPS = [1, 2] as const;

export function SetupHeader({ step }: { step: (typeof STEPS)[number] }): ReactElement {
  const { t } = useLocalizer();
  return (
    <Row gap="md">
      <IconButton icon="chevron-left" label={t('common.back')} onPress={navigateBack} />
      <Column grows>
        <ProgressSegments
          segmentColors={STEPS.map((segment) => (segment <= step ? 'primary' : 'border'))}
        />
      </Column>
      <Text preset="caption" color="textMuted">
        {t('common.progress', { current: step, target: STEPS.length })}
      </Text>
    </Row>
  );
}
