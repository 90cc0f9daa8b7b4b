import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage, useNames } from '../../hooks/useNames';
import { unsafeStrings, type Tuning } from '../../model/theory/tuning';
import { Button } from '../../widgets/Button';
import { ListRow } from '../../widgets/ListRow';

interface Props {
  tuning: Tuning;
  chosen: boolean;
  onChoose(tuning: Tuning): void;
  onEdit(tuning: Tuning): void;
}

export const TuningRow = memo(({ tuning, chosen, onChoose, onEdit }: Props) => {
  const { t } = useTranslation();
  const names = useNames();
  const language = useLanguage();
  const { id, baseId, instrument } = tuning;
  const name = tuning.name[language];
  const isOwn = id !== baseId;
  const unsafe = unsafeStrings(tuning.midi, instrument).length > 0;
  return (
    <ListRow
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
      onPress={() => onChoose(tuning)}
      action={
        <Button
          bare
          iconOnly
          icon={isOwn ? 'pencil-outline' : 'content-copy'}
          label={t(isOwn ? 'common.editNamed' : 'tuner.tunings.copy', { name })}
          onPress={() => onEdit(tuning)}
        />
      }
    />
  );
});
