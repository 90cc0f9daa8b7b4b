import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { describeAnswer } from '../../formatters/answers';
import type { MicrophoneTrouble } from '../../hooks/useMicrophone';
import { useNames } from '../../hooks/useNames';
import { scoreOf, type Round } from '../../model/drills/round';
import { Caption, Group, Row } from '../../Primitives';
import { Button } from '../../widgets/Button';
import { MicrophoneHelp } from '../../widgets/MicrophoneHelp';
import { Screen } from '../../widgets/Screen';
import { Verdict, VerdictSpace } from '../../widgets/Verdict';
import { RoundProgress } from './RoundProgress';

const Page = styled(Group)`
  flex-grow: 1;
  padding: 8px 16px;
`;

const Status = styled(VerdictSpace)`
  flex: 6;
`;

export interface FrameProps {
  round: Round;
  trouble: MicrophoneTrouble | null;
  onNext(): void;
}

/** A question's page. Its foot keeps its size, so a double tap on Next cannot answer the question after. */
export function QuestionFrame({
  round,
  trouble,
  action,
  onNext,
  children,
}: PropsWithChildren<FrameProps & { action?: ReactNode }>): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const { current, done, questions } = round;
  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [done]);
  const showsMarks = current?.kind === 'timed' && current.marks;

  return (
    <Screen
      flush
      scrollRef={scroll}
      foot={
        <Row>
          {questions.length > 1 && (
            <Status>
              {current?.marks && current.kind !== 'timed' ? (
                <Verdict
                  right={current.marks[0]}
                  detail={describeAnswer(current, t, names)}
                />
              ) : (
                <RoundProgress round={round} />
              )}
            </Status>
          )}
          {action ?? (
            <Button
              main
              grow
              disabled={!current?.marks}
              label={t(
                scoreOf(round) === null ? 'common.next' : 'practice.seeResults',
              )}
              onPress={onNext}
            />
          )}
        </Row>
      }
    >
      <Page>
        {trouble && (
          <Caption $centred $tone="waiting">
            {t(`common.microphone.${trouble.problem}.title`)}.{' '}
            {t('practice.tapInstead')}
          </Caption>
        )}
        {children}
        {trouble && !showsMarks && <MicrophoneHelp {...trouble} />}
      </Page>
    </Screen>
  );
}
