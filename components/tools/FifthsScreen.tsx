import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { relativeKey, signatureOf } from '../../model/theory/keys';
import { pitchOf, spellTonic, transposeKey } from '../../model/theory/spelling';
import { Title } from '../../Primitives';
import { Facts } from '../../widgets/Facts';
import { Screen } from '../../widgets/Screen';
import { useNames } from '../../hooks/useNames';
import { FifthsCircle } from './FifthsCircle';

export function FifthsScreen(): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const [place, setPlace] = useState(0);
  const key = { tonic: pitchOf(place), minor: false };

  /** Spelled from the chosen key, so that B major's dominant is F♯ and not G♭. */
  function neighbour(fifths: number): string {
    const major = transposeKey(key, 7 * fifths);
    const tonic = spellTonic(key) + fifths;
    return `${names.key(major, tonic)}\n${names.key(relativeKey(major), tonic + 3)}`;
  }

  return (
    <Screen>
      <FifthsCircle chosen={place} onChoose={setPlace} />
      <Title>{names.key(key)}</Title>
      <Facts
        facts={[
          [
            t('tools.signature'),
            signatureOf(key).map(names.note).join(' ') ||
              t('tools.noSignature'),
          ],
          [t('tools.relative'), names.key(relativeKey(key))],
        ]}
      />
      <Facts
        facts={[
          [t('tools.subdominant'), neighbour(-1)],
          [t('tools.dominant'), neighbour(1)],
        ]}
      />
    </Screen>
  );
}
