import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { bundledTuning } from '../../content/tuningList';
import { useLanguage } from '../../hooks/useNames';
import {
  useLessonTuning,
  usePlayingTuning,
  useTuningCaption,
} from '../../hooks/useTuning';
import { Caption } from '../../Primitives';
import { MessageBox } from '../../widgets/MessageBox';

export function TuningNote(): ReactElement | null {
  const { t } = useTranslation();
  const { transposition, suits } = useLessonTuning();
  const tuning = useTuningCaption();
  const language = useLanguage();
  const { baseId } = usePlayingTuning();
  if (!suits) {
    // Temple natural would break a ronroco's strings, so this names a tuning of the same instrument.
    const name = bundledTuning(baseId).name[language];
    return (
      <MessageBox
        tone="waiting"
        title={tuning}
        detail={t('learn.unsuitedTuning', { name })}
      />
    );
  }
  return transposition === 0 ? null : (
    <Caption $centred>
      {tuning}. {t('learn.otherTuning')}
    </Caption>
  );
}
