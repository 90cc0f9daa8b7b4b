import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { bundledTuning } from '../../content/tuningList';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { checkName } from '../../model/records/text';
import { STRING_RANGE, unsafeStrings } from '../../model/theory/tuning';
import type { ScreenProps } from '../routes';
import { Group, Strong } from '../../Primitives';
import { deleteCustomTuning, saveCustomTuning } from '../../slices/tuning';
import { FormScreen } from '../../widgets/FormScreen';
import { NameField } from '../../widgets/NameField';
import { Stepper } from '../../widgets/Stepper';
import { FieldError } from '../../widgets/TextField';
import { useLanguage, useNames } from '../../hooks/useNames';

/** Edits one of the player's tunings, or a copy of a bundled one. */
export function TuningEditorScreen({
  route,
}: ScreenProps<'TuningEditor'>): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const dispatch = useAppDispatch();
  const own = useAppSelector(state =>
    state.customTunings.find(({ id }) => id === route.params.tuningId),
  );
  const base = bundledTuning(own?.baseId ?? route.params.tuningId);
  const baseName = base.name[useLanguage()];
  const [original] = useState(
    own ?? {
      name: t('tuner.tunings.copyName', { name: baseName }),
      midi: [...base.midi],
    },
  );
  const [name, setName] = useState(original.name);
  const [midi, setMidi] = useState(original.midi);
  const checked = checkName(name);
  const unsafe = unsafeStrings(midi, base.instrument);

  function save(): boolean {
    if (!checked.problem) {
      dispatch(
        saveCustomTuning({
          id: own?.id ?? uuid.v4(),
          name: checked.value,
          baseId: base.id,
          midi,
        }),
      );
    }
    return !checked.problem;
  }

  return (
    <FormScreen
      changed={name !== original.name || midi !== original.midi}
      onSave={save}
      deletion={
        own && {
          name: own.name,
          onDelete: () => dispatch(deleteCustomTuning(own.id)),
        }
      }
    >
      <NameField value={name} onChangeText={setName} />
      <Group>
        {midi.map((note, string) => (
          <Group key={string}>
            <Stepper
              label={t('music.string', { string: string + 1 })}
              value={note}
              range={STRING_RANGE}
              onChange={next =>
                setMidi(midi.map((each, i) => (i === string ? next : each)))
              }
            >
              <Strong $centred>
                {t('tuner.peg', {
                  string: string + 1,
                  note: names.string({ midi }, string),
                })}
              </Strong>
            </Stepper>
            {unsafe.includes(string) && (
              <FieldError
                text={t('tuner.tunings.unsafe', {
                  instrument: base.instrument,
                })}
              />
            )}
          </Group>
        ))}
      </Group>
    </FormScreen>
  );
}
