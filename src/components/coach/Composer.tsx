import type { ReactElement } from 'react';

import {
  FieldError,
  Icon,
  LengthCounter,
  PressableScale,
  Row,
  TextInput,
} from '@/components/shared/ui';
import { useStores } from '@/context/ServicesProvider';
import { createThemedStyles } from '@/context/ThemeProvider';
import { useCoachStore } from '@/hooks/useCoachStore';
import { useLocalizer } from '@/hooks/useLocalizer';
import { MAX_MESSAGE_LENGTH } from '@/lib/coachRequest';
import { isSendableMessage } from '@/lib/conversation';
import { exceedsLength } from '@/lib/text';
import { radii } from '@/theme';
import { MAX_COMPACT_FONT_SCALE } from '@/typography';

const COUNTER_THRESHOLD = 0.8 * MAX_MESSAGE_LENGTH;
const SEND_BUTTON_SIZE = 52;

export function Composer({ canSend }: { canSend: boolean }): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const { setDraft, sendMessage } = useStores().coach;
  const draft = useCoachStore((state) => state.draft);
  const hasRequest = useCoachStore((state) => state.requestController !== null);
  const isTooLong = exceedsLength(draft, MAX_MESSAGE_LENGTH);
  const isDisabled = !canSend || hasRequest || !isSendableMessage(draft);

  return (
    <>
      {exceedsLength(draft, COUNTER_THRESHOLD) && (
        <Row style={styles.limit}>
          {isTooLong && (
            <FieldError message={t('common.tooLong', { maxLength: MAX_MESSAGE_LENGTH })} />
          )}
          <LengthCounter value={draft} maxLength={MAX_MESSAGE_LENGTH} />
        </Row>
      )}
      <Row style={styles.composer}>
        <TextInput
          multiline
          label={t('coach.inputLabel')}
          placeholder={t('coach.placeholder')}
          // The placeholder has one line.
          maxFontSizeMultiplier={draft === '' ? 1 : MAX_COMPACT_FONT_SCALE}
          hasError={isTooLong}
          value={draft}
          onChangeText={setDraft}
          frameStyle={styles.inputFrame}
          style={[styles.input, draft === '' && styles.emptyInput]}
        />
        <PressableScale
          aria-label={t('coach.send')}
          disabled={isDisabled}
          onPress={() => void sendMessage(draft)}
          style={[styles.sendButton, isDisabled && styles.disabledSendButton]}
        >
          <Icon name="arrow-up" color={isDisabled ? 'textMuted' : 'onPrimary'} size={26} />
        </PressableScale>
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  limit: { justifyContent: 'flex-end' },
  composer: { alignItems: 'flex-end' },
  inputFrame: { flex: 1, borderRadius: SEND_BUTTON_SIZE / 2 },
  input: { maxHeight: 120 },
  // iOS keeps the height of the sent text until the next keystroke unless one is set.
  emptyInput: { height: SEND_BUTTON_SIZE - 2, paddingBottom: 0 },
  sendButton: {
    width: SEND_BUTTON_SIZE,
    height: SEND_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  disabledSendButton: { backgroundColor: colors.surfaceMuted },
}));
