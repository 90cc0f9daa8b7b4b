import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Chord } from '../model/theory/chords';
import type { Fingering } from '../model/theory/neck';
import { Button, type ButtonProps } from './Button';

interface Props extends Partial<ButtonProps> {
  chord: Chord;
  fingering: Fingering;
}

export function CheckChordButton({
  chord,
  fingering,
  ...look
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      compact
      {...look}
      label={t('screens.ChordCheck')}
      onPress={() => navigation.navigate('ChordCheck', { chord, fingering })}
    />
  );
}
