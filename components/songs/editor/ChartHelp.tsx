import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import styled from 'styled-components/native';
import { Caption } from '../../../Primitives';
import { Button } from '../../../widgets/Button';
import { Dialog } from '../../../widgets/Dialog';

/** Chords stay above their words only where every letter is as wide as the next. */
export const CHART_FONT = Platform.select({
  ios: 'Menlo',
  default: 'monospace',
});

const TOPICS = [
  'bars',
  'sections',
  'repeats',
  'oddBar',
  'names',
  'words',
  'facts',
] as const;

const Example = styled(Caption).attrs({ $tone: 'text' })`
  font-family: ${CHART_FONT};
`;

export const ChartHelp = memo(() => {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <>
      <Button
        tone="outline"
        icon="information-outline"
        label={t('songs.help.title')}
        onPress={() => setShown(true)}
      />
      {shown && (
        <Dialog title={t('songs.help.title')} onClose={() => setShown(false)}>
          {TOPICS.map(topic => (
            <View key={topic}>
              <Example>{t(`songs.help.${topic}.example`)}</Example>
              <Caption>{t(`songs.help.${topic}.meaning`)}</Caption>
            </View>
          ))}
        </Dialog>
      )}
    </>
  );
});
