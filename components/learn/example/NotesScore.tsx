import { memo } from 'react';
import { useCue } from '../../../hooks/usePlayback';
import type { TabExample } from '../../../model/lessons/lesson';
import { parseTab } from '../../../model/lessons/tablature';
import { NamedNotes } from './NamedNotes';
import { NumberedStrings } from './NumberedStrings';
import { Tablature } from './Tablature';

interface Props {
  example: TabExample;
  playing: boolean;
  width: number;
}

export const NotesScore = memo(({ example, playing, width }: Props) => {
  const current = useCue(playing, 'beat');
  const columns = parseTab(example.tab).flat();
  const sounding = current === null ? undefined : columns[current]?.notes[0];
  switch (example.shownOn) {
    case 'strings':
      return <NumberedStrings sounding={sounding?.course} width={width} />;
    case 'neck':
      return (
        <NamedNotes
          notes={columns.flatMap(({ notes }) => notes)}
          sounding={sounding}
        />
      );
    default:
      return <Tablature example={example} current={current} width={width} />;
  }
});
