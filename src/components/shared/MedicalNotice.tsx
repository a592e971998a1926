import type { PropsWithChildren, ReactElement } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';

import { Icon, Row, Text } from './ui';

/** `children` continue the notice's text. */
export function MedicalNotice({ children }: PropsWithChildren): ReactElement {
  const { t } = useLocalizer();
  return (
    <Row alignsTop gap="xs">
      <Icon name="information-outline" color="textMuted" size={18} />
      <Text preset="caption" color="textMuted">
        {t('common.medicalNotice')}
        {children}
      </Text>
    </Row>
  );
}
