import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { calendarDate } from '../../formatters/time';
import { daysBetween, localDate } from '../../model/calendar';
import type { ScreenProps } from '../routes';
import { Caption, Inset, Title } from '../../Primitives';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { ListRow } from '../../widgets/ListRow';
import { Screen } from '../../widgets/Screen';
import { useLanguage } from '../../hooks/useNames';

export function StringHealthScreen({
  navigation,
}: ScreenProps<'StringHealth'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = localDate(useNow());
  const changes = [...useAppSelector(state => state.stringChanges)]
    .reverse()
    .sort((a, b) => Date.parse(b.date) - Date.parse(a.date));
  const log = {
    label: t('tools.strings.log'),
    onPress: () => navigation.navigate('StringChange', {}),
  };
  const age = (date: string): string =>
    t('tools.strings.age', { count: daysBetween(date, today) });

  return changes.length === 0 ? (
    <Screen>
      <EmptyState
        icon="calendar-clock-outline"
        title={t('tools.strings.empty')}
        detail={t('tools.strings.emptyDetail')}
        action={log}
      />
    </Screen>
  ) : (
    <Screen flush foot={<Button icon="plus" {...log} />}>
      <Inset>
        <Caption $centred>{t('tools.strings.newest')}</Caption>
        <Title>{age(changes[0].date)}</Title>
        <Caption $centred>{t('tools.strings.whenToChange')}</Caption>
      </Inset>
      {changes.map(({ id, date, note, playMinutes }) => (
        <ListRow
          key={id}
          icon="pencil-outline"
          title={calendarDate(date, language)}
          details={[
            `${age(date)} · ${t('tools.strings.played', { minutes: playMinutes })}`,
            note,
          ]}
          onPress={() => navigation.navigate('StringChange', { changeId: id })}
        />
      ))}
    </Screen>
  );
}
