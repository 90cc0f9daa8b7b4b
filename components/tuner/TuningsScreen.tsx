import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TUNINGS, fromCustom } from '../../content/tuningList';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  INSTRUMENTS,
  isRiskyChange,
  unsafeStrings,
  type Tuning,
} from '../../model/theory/tuning';
import type { ScreenProps } from '../routes';
import { Body, Caption, Heading, Inset } from '../../Primitives';
import { chooseTuning, selectTuning } from '../../slices/tuning';
import { Button } from '../../widgets/Button';
import { Dialog } from '../../widgets/Dialog';
import { ListRow } from '../../widgets/ListRow';
import { Screen } from '../../widgets/Screen';
import { useLanguage, useNames } from '../../hooks/useNames';

export function TuningsScreen({
  navigation,
}: ScreenProps<'Tunings'>): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const current = useAppSelector(selectTuning);
  const own = useAppSelector(state => state.customTunings).map(fromCustom);
  const [risky, setRisky] = useState<Tuning | null>(null);

  function choose({ id }: Tuning): void {
    setRisky(null);
    dispatch(chooseTuning(id));
    navigation.goBack();
  }

  function row(tuning: Tuning): ReactElement {
    const { id, instrument } = tuning;
    const name = tuning.name[language];
    const chosen = id === current.id;
    const isOwn = id !== tuning.baseId;
    const unsafe = unsafeStrings(tuning.midi, instrument).length > 0;
    return (
      <ListRow
        key={id}
        role="radio"
        aria-checked={chosen}
        highlighted={chosen}
        icon={chosen ? 'radiobox-marked' : 'radiobox-blank'}
        title={name}
        details={[
          names.courses(tuning),
          isOwn
            ? t(`music.instruments.${instrument}`)
            : tuning.caption?.[language],
          unsafe ? t('tuner.tunings.unsafe', { instrument }) : undefined,
        ]}
        onPress={() =>
          isRiskyChange(current, tuning) ? setRisky(tuning) : choose(tuning)
        }
        action={
          <Button
            bare
            iconOnly
            icon={isOwn ? 'pencil-outline' : 'content-copy'}
            label={t(isOwn ? 'common.editNamed' : 'tuner.tunings.copy', {
              name,
            })}
            onPress={() =>
              navigation.navigate('TuningEditor', { tuningId: id })
            }
          />
        }
      />
    );
  }

  return (
    <Screen flush>
      {INSTRUMENTS.map(instrument => (
        <Fragment key={instrument}>
          <Inset>
            <Heading role="heading">
              {t(`music.instruments.${instrument}`)}
            </Heading>
          </Inset>
          {TUNINGS.filter(tuning => tuning.instrument === instrument).map(row)}
        </Fragment>
      ))}
      <Inset>
        <Heading role="heading">{t('tuner.tunings.mine')}</Heading>
        <Caption>{t('tuner.tunings.mineDetail')}</Caption>
      </Inset>
      {own.map(row)}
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
    </Screen>
  );
}
