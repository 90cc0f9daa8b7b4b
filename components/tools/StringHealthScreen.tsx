import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calendarDate } from '../../formatters/time';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useLanguage } from '../../hooks/useNames';
import { useNow } from '../../hooks/useNow';
import { useScreenful } from '../../hooks/useScreenful';
import { localDate } from '../../model/calendar';
import { daysInUse, newestFirst } from '../../model/records/stringChange';
import { Caption, Column, Inset, Title } from '../../Primitives';
import { stringChanges } from '../../slices/lists';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { List } from '../../widgets/List';
import { ListRow } from '../../widgets/ListRow';
import { Foot } from '../../widgets/Screen';
import type { ScreenProps } from '../routes';

/** At its least, on a wide screen. */
const SUMMARY_HEIGHT = 120;

export function StringHealthScreen({
  navigation,
}: ScreenProps<'StringHealth'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const today = localDate(useNow());
  const stored = useAppSelector(state => state.stringChanges);
  const changes = useMemo(() => newestFirst(stored), [stored]);
  const age = (index: number): string =>
    t(index === 0 ? 'tools.strings.age' : 'tools.strings.lasted', {
      count: daysInUse(changes, index, today),
    });

  function log(): void {
    if (dispatch(stringChanges.hasRoom())) {
      navigation.navigate('StringChange', {});
    }
  }

  return (
    <Column>
      <List
        {...useScreenful(changes, SUMMARY_HEIGHT)}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, date, note, playMinutes }, index }) => (
          <ListRow
            icon="pencil-outline"
            title={calendarDate(date, language)}
            details={[
              playMinutes > 0
                ? `${age(index)} · ${t('tools.strings.played', { minutes: playMinutes })}`
                : age(index),
              note,
            ]}
            onPress={() =>
              navigation.navigate('StringChange', { changeId: id })
            }
          />
        )}
        ListHeaderComponent={
          changes.length === 0 ? (
            <EmptyState
              icon="calendar-clock-outline"
              title={t('tools.strings.empty')}
              detail={t('tools.strings.emptyDetail')}
            />
          ) : (
            <Inset>
              <Caption $centred>{t('tools.strings.newest')}</Caption>
              <Title>{age(0)}</Title>
              <Caption $centred>{t('tools.strings.whenToChange')}</Caption>
            </Inset>
          )
        }
      />
      <Foot>
        <Button main icon="plus" label={t('tools.strings.log')} onPress={log} />
      </Foot>
    </Column>
  );
}
