import { useRef, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button, Card, ListCard, ListRow, Sheet, Switch, Text } from '@/components/shared/ui';
import type { PermissionStatus } from '@/services/reminders';

import { devSettings } from '../devSettings';
import { closeSystemDialog } from './systemUi';

/** An A4 page with 12 mm margins, in CSS pixels, zoomed to fit the sheet. */
const PAGE_STYLE = {
  alignSelf: 'center',
  width: 704,
  height: 1032,
  padding: 45,
  border: 0,
  background: 'white',
  boxShadow: '0 6px 30px rgba(0, 0, 0, 0.2)',
  colorScheme: 'light',
  zoom: 0.35,
};

export function PermissionSheet({
  onAnswer,
}: {
  onAnswer: (status: PermissionStatus) => void;
}): ReactElement {
  function answerPrompt(status: PermissionStatus): void {
    closeSystemDialog();
    onAnswer(status);
  }
  return (
    <Sheet title="Allow Pipit to send notifications?" onClose={() => answerPrompt('denied')}>
      <Text color="textMuted">
        On a phone, the system asks this. In this preview, reminders appear as a banner in the page.
      </Text>
      <Button label="Allow" onPress={() => answerPrompt('granted')} />
      <Button variant="outline" label="Don’t allow" onPress={() => answerPrompt('denied')} />
    </Sheet>
  );
}

export function SettingsSheet(): ReactElement {
  const isGranted = useStore(
    devSettings,
    (settings) => settings.notificationPermission === 'granted',
  );
  return (
    <Sheet title="System settings" onClose={closeSystemDialog}>
      <ListCard>
        <ListRow
          icon={{ name: 'bell-outline', tone: 'star' }}
          title="Allow notifications"
          trailing={
            <Switch
              label="Allow notifications"
              value={isGranted}
              onChange={(value) =>
                devSettings.setState({ notificationPermission: value ? 'granted' : 'denied' })
              }
            />
          }
        />
      </ListCard>
      <Button label="Back to Pipit" onPress={closeSystemDialog} />
    </Sheet>
  );
}

export function ShareSheet({ text }: { text: string }): ReactElement {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Sheet title="Share" onClose={closeSystemDialog} hasDraggableContent>
      <Button
        variant="soft"
        icon={isCopied ? 'check' : 'content-copy'}
        label={isCopied ? 'Copied' : 'Copy text'}
        onPress={() => navigator.clipboard.writeText(text).then(() => setIsCopied(true))}
      />
      <Card>
        <Text selectable preset="small">
          {text}
        </Text>
      </Card>
    </Sheet>
  );
}

export function PrintSheet({ html }: { html: string }): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  return (
    <Sheet title="Print preview" onClose={closeSystemDialog} hasDraggableContent>
      <iframe ref={frameRef} title="Printed page" srcDoc={html} style={PAGE_STYLE} />
      <Button
        icon="printer-outline"
        label="Print this page"
        onPress={() => frameRef.current?.contentWindow?.print()}
      />
    </Sheet>
  );
}
