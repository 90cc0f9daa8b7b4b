import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../widgets/EmptyState';

/** For a screen whose song was deleted while it lay open in another tab. */
export function NoSong(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="playlist-music"
      title={t('songs.gone.title')}
      detail={t('songs.gone.detail')}
      action={{
        label: t('common.fault.goBack'),
        onPress: () => navigation.goBack(),
      }}
    />
  );
}
