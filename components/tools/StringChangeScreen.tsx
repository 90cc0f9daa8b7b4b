import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import uuid from 'react-native-uuid';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { localDate } from '../../model/calendar';
import {
  checkDate,
  checkMinutes,
  checkNote,
} from '../../model/records/stringChange';
import { NOTE_LIMIT, PLAY_MINUTES_RANGE } from '../../model/records/tools';
import type { ScreenProps } from '../routes';
import { Fill, Group, Row } from '../../Primitives';
import { stringChanges } from '../../slices/lists';
import { FormScreen } from '../../widgets/FormScreen';
import { FieldError, TextField } from '../../widgets/TextField';

export function StringChangeScreen({
  route,
}: ScreenProps<'StringChange'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const existing = useAppSelector(state =>
    state.stringChanges.find(({ id }) => id === route.params.changeId),
  );
  const today = localDate(new Date());
  const [original] = useState(() => {
    const [year, month, day] = (existing?.date ?? today).split('-');
    return {
      day,
      month,
      year,
      minutes: String(existing?.playMinutes ?? ''),
      note: existing?.note ?? '',
    };
  });
  const [typed, setTyped] = useState(original);
  const [tried, setTried] = useState(false);
  const date = checkDate(typed, today, existing?.date);
  const minutes = checkMinutes(typed.minutes);
  const note = checkNote(typed.note);

  function save(): boolean {
    setTried(true);
    if (date.problem || minutes.problem || note.problem) {
      return false;
    }
    return dispatch(
      stringChanges.saved({
        id: existing?.id ?? uuid.v4(),
        date: date.value,
        note: note.value,
        playMinutes: minutes.value,
      }),
    );
  }

  const field = (
    name: keyof typeof typed,
  ): TextInputProps & { label: string } => ({
    label: t(`tools.strings.fields.${name}`),
    value: typed[name],
    onChangeText: text => setTyped({ ...typed, [name]: text }),
  });

  return (
    <FormScreen
      changed={!shallowEqual(typed, original)}
      onSave={save}
      deletion={
        existing && {
          name: t('screens.StringChange'),
          onDelete: () => dispatch(stringChanges.removed(existing.id)),
        }
      }
    >
      <Group>
        <Row>
          {(['day', 'month', 'year'] as const).map(name => (
            <Fill key={name}>
              <TextField
                {...field(name)}
                inputMode="numeric"
                selectTextOnFocus
              />
            </Fill>
          ))}
        </Row>
        {tried && (
          <FieldError
            text={date.problem && t(`tools.strings.problems.${date.problem}`)}
          />
        )}
      </Group>
      <TextField
        {...field('minutes')}
        inputMode="numeric"
        placeholder="0"
        error={
          minutes.problem &&
          t(`tools.strings.problems.${minutes.problem}`, {
            limit: PLAY_MINUTES_RANGE.max,
          })
        }
      />
      <TextField
        {...field('note')}
        multiline
        numberOfLines={3}
        placeholder={t('tools.strings.noteHint')}
        error={
          note.problem &&
          t('tools.strings.problems.tooLong', { limit: NOTE_LIMIT })
        }
      />
    </FormScreen>
  );
}
