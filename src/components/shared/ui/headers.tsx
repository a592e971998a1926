import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/components/navigation/navigateBack';
import { useFontScale } from '@/hooks/useDevice';
import { useLocalizer } from '@/hooks/useLocalizer';

import { ICON_BUTTON_SIZE, IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';

/** With less room than this for the titles, the action wraps below them. */
const MIN_TITLE_WIDTH = 120;
/** A longer title holds a long name, and is set smaller so that its words stay whole. */
const MAX_FULL_SIZE_TITLE_LENGTH = 16;

interface NavigationHeaderProps {
  title?: string;
  /** A form shows Close instead of Back. */
  isForm?: boolean;
  action?: ReactNode;
}

export function NavigationHeader({ title, isForm, action }: NavigationHeaderProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Row>
      <IconButton
        icon={isForm ? 'close' : 'chevron-left'}
        label={t(isForm ? 'common.close' : 'common.back')}
        onPress={navigateBack}
      />
      <Column grows>
        {title !== undefined && (
          <Text role="heading" preset="section" isCentered>
            {title}
          </Text>
        )}
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

interface TabHeaderProps {
  eyebrow: string;
  title: string;
  action?: ReactNode;
}

export function TabHeader({ eyebrow, title, action }: TabHeaderProps): ReactElement {
  const flexBasis = MIN_TITLE_WIDTH * useFontScale();
  return (
    <Row wraps>
      <View style={[styles.titles, { flexBasis }]}>
        <Text preset="eyebrow" color="textMuted">
          {eyebrow}
        </Text>
        <Text
          role="heading"
          preset={title.length > MAX_FULL_SIZE_TITLE_LENGTH ? 'heading' : 'title'}
        >
          {title}
        </Text>
      </View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: ICON_BUTTON_SIZE },
  // With flexShrink as well, Yoga would ignore the flexBasis and the row would never wrap.
  titles: { flexGrow: 1 },
});
