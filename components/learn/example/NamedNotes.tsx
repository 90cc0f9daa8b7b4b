import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describePosition } from '../../../formatters/fingering';
import { useNames } from '../../../hooks/useNames';
import { noteAt, type Position } from '../../../model/theory/neck';
import { spellPlainly } from '../../../model/theory/spelling';
import { TEMPLE_NATURAL } from '../../../model/theory/tuning';
import { Fretboard } from '../../../widgets/Fretboard';

/** The notes on an upright neck, named as the text names them. */
export function NamedNotes({
  notes,
  sounding,
}: {
  notes: Position[];
  sounding?: Position;
}): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const marks = notes.map(note => ({
    ...note,
    hollow: note !== sounding,
    label: names.note(spellPlainly(noteAt(TEMPLE_NATURAL, note))),
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={marks
        .map(mark => `${mark.label}: ${describePosition(mark, t)}`)
        .join('. ')}
    >
      <Fretboard
        width={260}
        rowHeight={38}
        fretCount={Math.max(...notes.map(({ fret }) => fret))}
        openNotes={names.openCourses({ midi: TEMPLE_NATURAL })}
        marks={marks}
      />
    </View>
  );
}
