import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import Markdown, {
  MarkdownIt,
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';

import { useChildDisplayName } from '@/hooks/useChild';
import { useEmergencyNumberText } from '@/hooks/useHelplines';
import { fillPlaceholders } from '@/lib/text';
import { fontFamilies } from '@/typography';

const parser = MarkdownIt('zero').enable('emphasis');
const styles = StyleSheet.create({ strong: { fontFamily: fontFamilies.bold } });

/** Placeholders are filled after parsing, so a name such as `*Mia*` is never read as Markdown. */
function FilledText({ template }: { template: string }): string {
  const name = useChildDisplayName();
  const emergencyNumber = useEmergencyNumberText();
  return fillPlaceholders(template, { name, emergencyNumber });
}

function renderChildren(node: ASTNode, children: ReactNode[]): ReactElement {
  return <Fragment key={node.key}>{children}</Fragment>;
}

const INLINE_RULES: RenderRules = {
  body: renderChildren,
  paragraph: renderChildren,
  textgroup: renderChildren,
  text: (node) => <FilledText key={node.key} template={node.content} />,
  strong: (node, children) => (
    <Text key={node.key} style={styles.strong}>
      {children}
    </Text>
  ),
};

/** Renders one line of bundled content. It must be inside a Text, whose style it inherits. */
export function InlineMarkdown({ source }: { source: string }): ReactElement {
  return (
    <Markdown markdownit={parser} rules={INLINE_RULES} mergeStyle={false}>
      {source}
    </Markdown>
  );
}
