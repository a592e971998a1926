import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Sheet } from '@/components/shared/ui';
import { createThemedStyles } from '@/context/ThemeProvider';
import { SCREEN_MARGIN } from '@/theme';

import { ClockControls, CoachControls, SampleControls } from './controls';

/** Opens from a thin tab in the screen's right margin, where it covers no content. */
export function DevPanel(): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <View style={styles.indicator} />
      </Pressable>
      {isOpen && (
        <Sheet title="Dev panel" onClose={() => setIsOpen(false)}>
          <ClockControls />
          <SampleControls onLoaded={() => setIsOpen(false)} />
          <CoachControls />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: SCREEN_MARGIN,
    alignItems: 'flex-end',
    paddingVertical: 12,
  },
  indicator: {
    width: 5,
    height: 44,
    borderTopLeftRadius: 5,
    borderBottomLeftRadius: 5,
    backgroundColor: colors.switchOff,
  },
}));
