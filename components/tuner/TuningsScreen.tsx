import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { TUNINGS, bundledTuning, fromCustom } from '../../content/tuningList';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useHandler } from '../../hooks/useLatest';
import {
  INSTRUMENTS,
  isRiskyChange,
  type Instrument,
  type Tuning,
} from '../../model/theory/tuning';
import { Body, Column, Heading } from '../../Primitives';
import { customTunings } from '../../slices/lists';
import { chooseTuning, selectTuning } from '../../slices/tuning';
import { BelowFold } from '../../widgets/BelowFold';
import { Button } from '../../widgets/Button';
import { Dialog } from '../../widgets/Dialog';
import { List } from '../../widgets/List';
import { Foot, Screen } from '../../widgets/Screen';
import type { ScreenProps } from '../routes';
import { TuningRow } from './TuningRow';

/** A heading or a tuning. */
type Entry = Instrument | 'mine' | Tuning;

const BUNDLED: Entry[] = INSTRUMENTS.flatMap(instrument => [
  instrument,
  ...TUNINGS.filter(tuning => tuning.instrument === instrument),
]);

/** Up to this many entries, a plain page opens faster than a list that recycles its rows. */
const SHORT_LIST = 24;
const MEAN_ROW_HEIGHT = 72;

const keyOf = (entry: Entry): string =>
  typeof entry === 'string' ? `heading ${entry}` : entry.id;

const Section = styled(Heading)`
  padding: 16px 16px 8px;
`;

export function TuningsScreen({
  navigation,
}: ScreenProps<'Tunings'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const current = useAppSelector(selectTuning);
  const own = useAppSelector(state => state.customTunings);
  const [risky, setRisky] = useState<Tuning | null>(null);
  // The player's own come first, with the newest at the top.
  const entries = useMemo<Entry[]>(
    () =>
      own.length === 0
        ? BUNDLED
        : ['mine', ...own.map(fromCustom).reverse(), ...BUNDLED],
    [own],
  );

  function choose({ id }: Tuning): void {
    setRisky(null);
    dispatch(chooseTuning(id));
    navigation.goBack();
  }

  const ask = useHandler((tuning: Tuning) =>
    isRiskyChange(current, tuning) ? setRisky(tuning) : choose(tuning),
  );
  const edit = useHandler(({ id, baseId }: Tuning) => {
    if (id !== baseId || dispatch(customTunings.hasRoom())) {
      navigation.navigate('TuningEditor', { tuningId: id });
    }
  });
  const renderEntry = useCallback(
    ({ item }: { item: Entry }) =>
      typeof item === 'string' ? (
        <Section role="heading">
          {t(
            item === 'mine'
              ? 'tuner.tunings.mine'
              : `music.instruments.${item}`,
          )}
        </Section>
      ) : (
        <TuningRow
          tuning={item}
          chosen={item.id === current.id}
          onChoose={ask}
          onEdit={edit}
        />
      ),
    [t, current.id, ask, edit],
  );

  const newestId = own.at(-1)?.id;
  const newButton = (
    <Button
      main
      icon="plus"
      label={t('tuner.tunings.newTitle')}
      onPress={() => edit(bundledTuning(current.baseId))}
    />
  );

  return (
    <Column>
      {entries.length > SHORT_LIST ? (
        <>
          <List
            data={entries}
            renderItem={renderEntry}
            keyExtractor={keyOf}
            subject={newestId}
          />
          <Foot>{newButton}</Foot>
        </>
      ) : (
        <Screen key={newestId} flush foot={newButton}>
          {entries.map((item, i) => (
            <BelowFold key={keyOf(item)} top={i * MEAN_ROW_HEIGHT}>
              {renderEntry({ item })}
            </BelowFold>
          ))}
        </Screen>
      )}
      {risky && (
        <Dialog
          title={t('tuner.tunings.riskQuestion', {
            instrument: risky.instrument,
          })}
          confirm={{
            label: t('tuner.tunings.riskConfirm'),
            onPress: () => choose(risky),
          }}
          onClose={() => setRisky(null)}
        >
          <Body $centred>
            {t('tuner.tunings.risk', { instrument: current.instrument })}
          </Body>
        </Dialog>
      )}
    </Column>
  );
}
