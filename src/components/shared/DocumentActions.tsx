import type { ReactElement } from 'react';

import { useServices, useStores } from '@/context/ServicesProvider';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatDocumentHtml } from '@/lib/document/html';
import type { ShareableDocument } from '@/lib/document/model';
import { formatDocumentText } from '@/lib/document/text';

import { Button, Row } from './ui';

interface DocumentActionsProps {
  document: ShareableDocument;
  disabled?: boolean;
}

export function DocumentActions({ document, disabled }: DocumentActionsProps): ReactElement {
  const { t } = useLocalizer();
  const { shareText, printHtml } = useServices();
  const { reportFailure } = useStores().feedback;
  return (
    <Row wraps>
      <Button
        grows
        variant="outline"
        icon="printer-outline"
        label={t('common.print')}
        disabled={disabled}
        onPress={() => reportFailure('print', printHtml(formatDocumentHtml(document)))}
      />
      <Button
        grows
        icon="export-variant"
        label={t('common.share')}
        disabled={disabled}
        onPress={() => reportFailure('share', shareText(formatDocumentText(document)))}
      />
    </Row>
  );
}
