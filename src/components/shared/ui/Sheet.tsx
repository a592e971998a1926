import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/context/ThemeProvider';
import { radii, SCREEN_MARGIN, spacing } from '@/theme';

import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

/** Replaces the library's handle and background, whose accessibility labels are English only. */
function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

interface SheetProps extends OverlayProps {
  /** The content handles vertical drags itself, so only the handle moves the sheet. */
  hasDraggableContent?: boolean;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, hasDraggableContent, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={!hasDraggableContent}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        topInset={insets.top + spacing.xxl}
        onClose={onClose}
        style={styles.sheet}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
            <Text role="heading" preset="heading">
              {title}
            </Text>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  handle: { alignItems: 'center', paddingVertical: spacing.sm },
  handleIndicator: {
    width: 40,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
}));
