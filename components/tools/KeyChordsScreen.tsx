import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNames } from '../../hooks/useNames';
import { useHomeKey } from '../../hooks/useTuning';
import { spellScale } from '../../model/theory/scales';
import { Caption, Title } from '../../Primitives';
import { KeyGrid } from '../../widgets/NoteGrid';
import { Screen } from '../../widgets/Screen';
import { ChordTiles } from './ChordTiles';

export function KeyChordsScreen(): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const [key, setKey] = useState(useHomeKey());
  return (
    <Screen>
      <View>
        <Title>{names.key(key)}</Title>
        <Caption $centred>
          {spellScale(key.tonic, key.minor ? 'naturalMinor' : 'major')
            .map(names.note)
            .join(' · ')}
        </Caption>
      </View>
      <ChordTiles shapes={key} />
      <KeyGrid label={t('tools.key')} value={key} onChange={setKey} />
    </Screen>
  );
}
