import type { ReactElement } from 'react';

import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onSelect: (value: Value) => unknown;
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <ListRow
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            indicator={option.value === value ? 'check' : null}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
