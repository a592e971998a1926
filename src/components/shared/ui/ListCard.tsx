import { Children, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/context/ThemeProvider';
import { spacing } from '@/theme';

import { Card } from './Card';

export function ListDivider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each pair. */
export function ListCard({ children, ...props }: ViewProps): ReactElement {
  return (
    <Card isFlush {...props}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <ListDivider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.border },
}));
