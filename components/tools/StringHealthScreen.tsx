import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calendarDate } from '../../formatters/time';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useLanguage } from '../../hooks/useNames';
import { useNow } from '../../hooks/useNow';
import { localDate } from '../../model/calendar';
import { daysInUse, newestFirst } from '../../model/records/stringChange';
import { Caption, Column, Inset, Title } from '../../Primitives';
import { stringChanges } from '../../slices/lists';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { List } from '../../widgets/List';
import { ListRow } from '../../widgets/ListRow';
import { Foot, Screen } from '../../widgets/Screen';
import type { ScreenProps } from '../routes';

/** The rest wait behind a button, so a long history opens as quickly as a short one. */
const LATEST_SETS = 5;

export function StringHealthScreen({
  navigation,
}: ScreenProps<'StringHealth'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const today = localDate(useNow());
  const stored = useAppSelector(state => state.stringChanges);
  const changes = useMemo(() => newestFirst(stored), [stored]);
  const [showsAll, setShowsAll] = useState(false);
  const age = (index: number): string =>
    t(index === 0 ? 'tools.strings.age' : 'tools.strings.lasted', {
      count: daysInUse(changes, index, today),
    });

  function log(): void {
    if (dispatch(stringChanges.hasRoom())) {
      navigation.navigate('StringChange', {});
    }
  }

  function row(index: number): ReactElement {
    const { id, date, note, playMinutes: minutes } = changes[index];
    const played = t('tools.strings.played', { minutes });
    return (
      <ListRow
        icon="pencil-outline"
        title={calendarDate(date, language)}
        details={[minutes > 0 ? `${age(index)} · ${played}` : age(index), note]}
        onPress={() => navigation.navigate('StringChange', { changeId: id })}
      />
    );
  }

  const logButton = (
    <Button main icon="plus" label={t('tools.strings.log')} onPress={log} />
  );
  const summary =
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
    );

  return showsAll ? (
    <Column>
      <List
        data={changes}
        keyExtractor={({ id }) => id}
        renderItem={({ index }) => row(index)}
        ListHeaderComponent={summary}
      />
      <Foot>{logButton}</Foot>
    </Column>
  ) : (
    <Screen flush foot={logButton}>
      {summary}
      {changes.slice(0, LATEST_SETS).map(({ id }, index) => (
        <Fragment key={id}>{row(index)}</Fragment>
      ))}
      {changes.length > LATEST_SETS && (
        <ListRow
          icon="chevron-down"
          title={t('tools.strings.earlier')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Screen>
  );
}
