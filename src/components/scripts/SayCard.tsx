import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { InlineMarkdown } from '@/components/shared/InlineMarkdown';
import { Card, HeroPanel, Section, Text } from '@/components/shared/ui';
import { createThemedStyles } from '@/context/ThemeProvider';
import { useLocalizer } from '@/hooks/useLocalizer';

export function SayCard({
  title,
  lines,
}: {
  title: string;
  lines: readonly string[];
}): ReactElement {
  const styles = useStyles();
  const { formatQuotation } = useLocalizer();
  return (
    <Card isFlush>
      <HeroPanel>
        <Section title={title} color="onHero">
          {lines.map((line, index) => (
            <Fragment key={line}>
              {index > 0 && <View style={styles.divider} />}
              <Text preset="say" color="onHero">
                <InlineMarkdown source={formatQuotation(line)} />
              </Text>
            </Fragment>
          ))}
        </Section>
      </HeroPanel>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.heroTrack },
}));
