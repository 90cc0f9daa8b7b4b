import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { describeOption } from '../../../formatters/answers';
import type { ChoiceAttempt } from '../../../model/drills/round';
import { Headline } from '../../../Primitives';
import { Button } from '../../../widgets/Button';
import { HearAgain } from './HearAgain';
import type { QuestionProps } from './props';

const RIGHT = { tone: 'good', filled: true, icon: 'check' } as const;
const WRONG = { tone: 'bad', icon: 'close' } as const;

const styles = StyleSheet.create({
  options: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: 8,
  },
  wide: { width: '100%' },
  half: { flexGrow: 1, width: '45%', gap: 4, paddingHorizontal: 2 },
});

export function ChoiceView({
  attempt: { sound, options, answer, chosen, marks },
  onMove,
}: QuestionProps<ChoiceAttempt>): ReactElement {
  const { t } = useTranslation();
  const { panel } = useTheme();
  return (
    <>
      <Headline $centred>
        {t(
          'chord' in options[0]
            ? 'practice.whichChord'
            : 'practice.whichInterval',
        )}
      </Headline>
      <HearAgain large={options.length <= 8} sound={sound} />
      <View style={styles.options}>
        {options.map((each, option) => {
          const shownRight = marks && option === answer;
          return (
            <Button
              key={option}
              testID="option"
              tone="outline"
              style={[
                options.length % 2 === 0 ? styles.half : styles.wide,
                !shownRight && { backgroundColor: panel },
              ]}
              {...(option === chosen && WRONG)}
              {...(shownRight && RIGHT)}
              label={describeOption(each, t)}
              onPress={() => onMove({ type: 'choose', option })}
            />
          );
        })}
      </View>
    </>
  );
}
