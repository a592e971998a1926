import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Column, Row } from './layout';
import { Text } from './Text';

interface FieldProps extends PropsWithChildren {
  label: string;
  counter?: ReactNode;
}

export function Field({ label, counter, children }: FieldProps): ReactElement {
  return (
    <Column gap="sm">
      <Row wraps spreads>
        <Text preset="label">{label}</Text>
        {counter}
      </Row>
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
