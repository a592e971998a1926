import type { ReactElement } from 'react';

import { useHelplines } from '@/hooks/useHelplines';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useOpenUrl } from '@/hooks/useOpenUrl';

import { Button, Column } from './ui';

/** Renders nothing outside the regions that the numbers serve. */
export function HelplineButtons({
  includesChildhelp,
}: {
  includesChildhelp?: boolean;
}): ReactElement | null {
  const { t } = useLocalizer();
  const openUrl = useOpenUrl();
  const helplines = useHelplines();
  if (!helplines) return null;

  const { emergencyNumber, childhelpNumber } = helplines;
  return (
    <Column gap="sm">
      <Button
        variant="danger"
        icon="phone"
        label={t('helplines.call', { number: emergencyNumber })}
        onPress={() => openUrl(`tel:${emergencyNumber}`)}
      />
      {includesChildhelp && childhelpNumber !== undefined && (
        <Button
          variant="soft"
          icon="phone-outline"
          label={t('helplines.childhelp', { number: childhelpNumber })}
          onPress={() => openUrl(`tel:${childhelpNumber}`)}
        />
      )}
    </Column>
  );
}
