import { Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { ContentList } from '@/components/shared/ContentList';
import { InlineMarkdown } from '@/components/shared/InlineMarkdown';
import {
  Card,
  HeroPanel,
  IconTile,
  Row,
  Section,
  Text,
  type TintedIcon,
} from '@/components/shared/ui';
import { createThemedStyles } from '@/context/ThemeProvider';
import { useHasLargeText } from '@/hooks/useDevice';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Tone } from '@/theme';

export function ArticleTitle({ icon, title }: { icon: TintedIcon; title: string }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md">
      {!hasLargeText && <IconTile {...icon} size={52} />}
      <Text role="heading" preset="title">
        {title}
      </Text>
    </Row>
  );
}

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

interface LinesCardProps extends PropsWithChildren {
  title: string;
  lines: readonly string[];
  marker?: 'bullet' | 'cross' | 'number';
  tone?: Tone;
  /** Fills the card with its tone, for advice that must stand out. */
  isTinted?: boolean;
}

export function LinesCard({
  title,
  lines,
  marker,
  tone,
  isTinted,
  children,
}: LinesCardProps): ReactElement {
  return (
    <Card tone={isTinted ? tone : undefined}>
      <Section title={title} color={tone}>
        <ContentList lines={lines} marker={marker} preset="script" />
      </Section>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.heroTrack },
}));
