import { memo, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';

import { Chip, Column, FieldError, Row, Text } from '@/components/shared/ui';
import { useStores } from '@/context/ServicesProvider';
import { useTheme } from '@/context/ThemeProvider';
import { useChildDisplayName } from '@/hooks/useChild';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCoachStore } from '@/hooks/useCoachStore';
import { useLocalizer } from '@/hooks/useLocalizer';
import { restoreChildName } from '@/lib/childNameRedaction';
import type { Exchange } from '@/lib/conversation';
import { spacing } from '@/theme';

import { CoachBubble, UserBubble } from './bubbles';
import { MessageHelp } from './MessageHelp';

function PendingReply(): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  return (
    <CoachBubble spokenText={t('coach.sending')}>
      <Row>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text color="textMuted">{t('coach.sending')}</Text>
      </Row>
    </CoachBubble>
  );
}

function DeliveryFailure({
  messageId,
  canRetry,
}: {
  messageId: string;
  canRetry: boolean;
}): ReactElement {
  const { t } = useLocalizer();
  const { retryMessage } = useStores().coach;
  const isRateLimited = useCoachStore((state) => state.rateLimitedMessageId === messageId);
  return (
    <Row wraps style={styles.failure}>
      <FieldError message={t(isRateLimited ? 'coach.rateLimited' : 'coach.failed')} />
      {canRetry && (
        <Chip icon="refresh" label={t('coach.retry')} onPress={() => retryMessage(messageId)} />
      )}
    </Row>
  );
}

interface ExchangeViewProps {
  exchange: Exchange;
  canRetry: boolean;
  onResponseLayout: ViewProps['onLayout'];
}

export const ExchangeView = memo(function ExchangeView({
  exchange: { question, reply },
  canRetry,
  onResponseLayout,
}: ExchangeViewProps): ReactElement {
  const childName = useChildDisplayName();
  const hasRequest = useCoachStore((state) => state.requestController !== null);
  // A `sending` message without a request is one whose outcome could not be saved.
  const isPending = question.status === 'sending' && hasRequest;
  const replyText = reply && restoreChildName(reply.text, childName);
  const [isNewExchange] = useState(reply === undefined);
  useAnnouncement(isNewExchange ? replyText : undefined);

  return (
    <Column gap="sm" style={styles.exchange}>
      <UserBubble text={question.text} />
      <Column gap="sm" onLayout={onResponseLayout}>
        <MessageHelp text={question.text} isAnnounced={isNewExchange}>
          {isPending && <PendingReply />}
          {!isPending && !reply && (
            <DeliveryFailure messageId={question.id} canRetry={canRetry && !hasRequest} />
          )}
          {replyText !== undefined && (
            <CoachBubble spokenText={replyText}>
              <Text selectable>{replyText}</Text>
            </CoachBubble>
          )}
        </MessageHelp>
      </Column>
    </Column>
  );
});

const styles = StyleSheet.create({
  exchange: { paddingVertical: spacing.xs },
  failure: { justifyContent: 'flex-end' },
});
