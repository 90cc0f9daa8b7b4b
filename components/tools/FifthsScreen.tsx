import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { relativeKey, signatureOf } from '../../model/theory/keys';
import { pitchOf, transposeKey, type Key } from '../../model/theory/spelling';
import { Title } from '../../Primitives';
import { Facts } from '../../widgets/Facts';
import { Screen } from '../../widgets/Screen';
import { useNames } from '../../widgets/useNames';
import { FifthsCircle } from './FifthsCircle';

export function FifthsScreen(): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const [place, setPlace] = useState(0);
  const key = { tonic: pitchOf(place), minor: false };
  const withRelative = (major: Key): string =>
    `${names.key(major)}\n${names.key(relativeKey(major))}`;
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
          [t('tools.subdominant'), withRelative(transposeKey(key, 5))],
          [t('tools.dominant'), withRelative(transposeKey(key, 7))],
        ]}
      />
    </Screen>
  );
}
