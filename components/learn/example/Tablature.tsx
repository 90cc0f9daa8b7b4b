import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describePosition } from '../../../formatters/fingering';
import type { TabExample } from '../../../model/lessons/lesson';
import { parseTab, rowsOf } from '../../../model/lessons/tablature';
import { Group } from '../../../Primitives';
import { StaffRow } from './StaffRow';
import { TabRow } from './TabRow';

const NARROWEST_COLUMN = 16;
/** Room at the left for the courses' numbers, or for a clef. */
const MARGIN = { tab: 20, staff: 56 };

interface Props {
  example: TabExample;
  /** The column now sounding. */
  current: number | null;
  width: number;
}

export function Tablature({
  example: { tab, notesPerBeat, shownOn },
  current,
  width,
}: Props): ReactElement {
  const { t } = useTranslation();
  const margin = shownOn === 'staff' ? MARGIN.staff : MARGIN.tab;
  const rows = useMemo(
    () => rowsOf(parseTab(tab), (width - margin) / NARROWEST_COLUMN),
    [tab, width, margin],
  );
  const columns = rows.flat(2);
  const step =
    (width - margin - 1) / Math.max(...rows.map(row => row.flat().length));
  const spoken = useMemo(
    () =>
      rows
        .flat(2)
        .flatMap(({ notes }) => notes.map(note => describePosition(note, t)))
        .join('. '),
    [rows, t],
  );

  return (
    <Group
      accessible
      role="img"
      aria-label={t('learn.tablature', { notes: spoken })}
    >
      {shownOn === 'staff' && (
        <StaffRow columns={columns} margin={margin} step={step} />
      )}
      {rows.map((bars, i) => (
        <TabRow
          key={i}
          bars={bars}
          margin={margin}
          step={step}
          notesPerBeat={rows.flat().length > 1 ? notesPerBeat : undefined}
          current={
            current === null ? -1 : bars.flat().indexOf(columns[current])
          }
        />
      ))}
    </Group>
  );
}
