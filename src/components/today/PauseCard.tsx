import type { ReactElement } from 'react';

import { getContentLink } from '@/components/shared/contentLinks';
import { ContentParagraphs } from '@/components/shared/ContentParagraphs';
import { Button, Card, Column, ListCard, ListRow, MascotScene, Text } from '@/components/shared/ui';
import { useActions } from '@/hooks/useActions';
import { useLocalizer } from '@/hooks/useLocalizer';

export function PauseCard(): ReactElement {
  const { t, content } = useLocalizer();
  const { resumeProgram } = useActions();
  const { title, paragraphs } = content.cards.paused;
  return (
    <>
      <Card>
        <MascotScene isNight width={170} />
        <Column gap="xs">
          <Text role="heading" preset="heading">
            {title}
          </Text>
          <ContentParagraphs paragraphs={paragraphs} />
        </Column>
        <Button variant="soft" icon="play" label={t('pause.resume')} onPress={resumeProgram} />
      </Card>
      <ListCard>
        <ListRow {...getContentLink(content, { kind: 'guide', id: 'taking_a_break' })} />
      </ListCard>
    </>
  );
}
