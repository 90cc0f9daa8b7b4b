import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { bundledTuning } from '../../content/tuningList';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useHandler } from '../../hooks/useLatest';
import { useLanguage, useNames } from '../../hooks/useNames';
import { useTitle } from '../../hooks/useTitle';
import { sequence } from '../../model/range';
import { freeName, isNameTaken } from '../../model/records/ownName';
import { checkName } from '../../model/records/text';
import { COURSE_COUNT, unsafeStrings } from '../../model/theory/tuning';
import { Group, Heading } from '../../Primitives';
import { deleteCustomTuning, saveCustomTuning } from '../../slices/tuning';
import { BelowFold } from '../../widgets/BelowFold';
import { FormScreen } from '../../widgets/FormScreen';
import { NameField } from '../../widgets/NameField';
import { FieldError } from '../../widgets/TextField';
import type { ScreenProps } from '../routes';
import { StringStepper } from './StringStepper';

const NAME_HEIGHT = 110;
const COURSE_HEIGHT = 148;

/** Edits one of the player's tunings, or a copy of a bundled one. */
export function TuningEditorScreen({
  route,
}: ScreenProps<'TuningEditor'>): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const dispatch = useAppDispatch();
  const all = useAppSelector(state => state.customTunings);
  // Kept, so that the screen stays as it was while it closes after a deletion.
  const [own] = useState(all.find(({ id }) => id === route.params.tuningId));
  const base = bundledTuning(own?.baseId ?? route.params.tuningId);
  const baseName = base.name[useLanguage()];
  const [id] = useState(() => own?.id ?? uuid.v4());
  const otherNames = all.filter(each => each.id !== id).map(each => each.name);
  const copyName = (number: number): string =>
    t(number === 1 ? 'tuner.tunings.copyName' : 'tuner.tunings.copyNumbered', {
      name: baseName,
      number,
    });
  const [original] = useState(
    () => own ?? { name: freeName(copyName, otherNames), midi: [...base.midi] },
  );
  const [name, setName] = useState(original.name);
  const [midi, setMidi] = useState(original.midi);
  useTitle(own?.name ?? t('tuner.tunings.newTitle'));

  const { value: tidyName } = checkName(name);
  const taken =
    tidyName !== undefined &&
    tidyName !== original.name &&
    isNameTaken(tidyName, otherNames);
  const unsafe = unsafeStrings(midi, base.instrument);
  const move = useHandler((string: number, to: number) =>
    setMidi(notes => notes.map((note, i) => (i === string ? to : note))),
  );

  const save = (): boolean =>
    tidyName !== undefined &&
    !taken &&
    dispatch(saveCustomTuning({ id, name: tidyName, baseId: base.id, midi }));

  return (
    <FormScreen
      changed={name !== original.name || `${midi}` !== `${original.midi}`}
      onSave={save}
      deletion={
        own && {
          name: own.name,
          onDelete: () => dispatch(deleteCustomTuning(own.id)),
        }
      }
    >
      <Group>
        <NameField value={name} onChangeText={setName} />
        {taken && <FieldError text={t('tuner.tunings.nameTaken')} />}
      </Group>
      {sequence(COURSE_COUNT).map(course => (
        <BelowFold key={course} top={NAME_HEIGHT + course * COURSE_HEIGHT}>
          <Group>
            <Heading role="heading">
              {t('tuner.tunings.course', { course: course + 1 })}
            </Heading>
            {sequence(2, 2 * course).map(string => (
              <StringStepper
                key={string}
                string={string}
                midi={midi[string]}
                note={names.string({ midi }, string)}
                was={
                  midi[string] === base.midi[string]
                    ? undefined
                    : names.string(base, string)
                }
                warning={
                  unsafe.includes(string)
                    ? t('tuner.tunings.unsafe', { instrument: base.instrument })
                    : undefined
                }
                onChange={move}
              />
            ))}
          </Group>
        </BelowFold>
      ))}
    </FormScreen>
  );
}
