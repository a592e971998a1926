import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/theme';

import { Button } from './Button';
import { Card } from './Card';
import { FontScaleLimit } from './FontScaleLimit';
import { Column } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => unknown;
  /** Called for either answer. */
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Overlay title={title} onClose={onClose}>
      <FontScaleLimit>
        <Card isFlush style={styles.dialog}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            bounces={false}
            contentContainerStyle={styles.content}
          >
            <Text role="heading" preset="heading">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
            <Column gap="xs" style={styles.actions}>
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                onPress={() => {
                  onClose();
                  return onConfirm();
                }}
              />
              <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={onClose} />
            </Column>
          </ScrollView>
        </Card>
      </FontScaleLimit>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '85%', marginHorizontal: spacing.lg },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  actions: { marginTop: spacing.sm },
});
