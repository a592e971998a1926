import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListCard, ListRow, Mascot } from '@/components/shared/ui';
import { createThemedStyles } from '@/context/ThemeProvider';
import { BAR_MARGIN } from '@/theme';

import { systemUi } from './systemUi';

const BANNER_TIMEOUT_MS = 12_000;

function hideNotification(): void {
  systemUi.setState({ notification: null });
}

export function NotificationBanner(): ReactElement | null {
  const styles = useStyles();
  const notification = useStore(systemUi, (state) => state.notification);
  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(hideNotification, BANNER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [notification]);
  if (!notification) return null;

  return (
    <ListCard style={styles.banner}>
      <ListRow
        leading={<Mascot size={40} />}
        title={notification.title}
        subtitle={notification.body}
        onPress={() => {
          hideNotification();
          notification.onTap();
        }}
      />
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  banner: {
    position: 'absolute',
    top: BAR_MARGIN,
    left: BAR_MARGIN,
    right: BAR_MARGIN,
    boxShadow: shadows.floating,
  },
}));
