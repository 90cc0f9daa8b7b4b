import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeNote } from '../../../formatters/answers';
import { useNames } from '../../../hooks/useNames';
import type { NotesQuestion } from '../../../model/drills/question';
import { Caption, Headline, Strong, Title } from '../../../Primitives';
import { Staff } from '../../../widgets/Staff';
import { HearAgain } from './HearAgain';

export function NotesPrompt({
  question,
  listening,
}: {
  question: NotesQuestion;
  listening: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const { notes } = question;
  switch (question.prompt) {
    case 'name':
      return (
        <Title>
          {t('practice.prompts.name', {
            note: describeNote(question, notes[0], names),
          })}
        </Title>
      );
    case 'staff':
      return (
        <View>
          <Strong $centred>
            {t(
              listening
                ? 'practice.playToMicrophone'
                : 'practice.prompts.staff',
            )}
          </Strong>
          <Staff midi={notes[0]} />
        </View>
      );
    case 'scale':
      return (
        <View>
          <Headline $centred>{names.scale(notes[0], question.scale)}</Headline>
          <Caption $centred>
            {t(question.descending ? 'practice.scaleDown' : 'practice.scaleUp')}
          </Caption>
        </View>
      );
    case 'phrase':
      return (
        <>
          <Headline $centred>
            {t('practice.prompts.phrase', {
              note: describeNote(question, question.firstNote, names),
              count: notes.length,
            })}
          </Headline>
          <HearAgain sound={question.sound} />
        </>
      );
  }
}
