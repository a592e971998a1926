import type { PropsWithChildren, ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Column } from './layout';
import { Text } from './Text';

export function Field({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <Column gap="sm">
      <Text preset="label">{label}</Text>
      {children}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" preset="small" color="danger">
      {message}
    </Text>
  );
}
