import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import genres from '../../content/genres.json';
import { Row, TOUCH_SIZE } from '../../Primitives';
import { OptionButton } from '../../widgets/Button';
import { Icon } from '../../widgets/Icon';

export interface SongFilter {
  query: string;
  genre: string | null;
  favouritesOnly: boolean;
}

const Header = styled.View`
  background-color: ${({ theme }) => theme.panel};
`;

const Line = styled(Row)`
  padding: 0 16px 8px;
`;

const Search = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: ${TOUCH_SIZE}px;
  font-size: 20px;
  color: ${({ theme }) => theme.text};
`;

const Chip = styled(OptionButton).attrs({ compact: true })`
  padding: 4px 12px;
`;

export function SongFilters({
  filter,
  onChange,
}: {
  filter: SongFilter;
  onChange(filter: SongFilter): void;
}): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Header>
      <Line>
        <Icon name="magnify" tone="dim" />
        <Search
          aria-label={t('songs.search')}
          placeholder={t('songs.search')}
          placeholderTextColor={theme.dim}
          keyboardAppearance={theme.mode}
          autoCorrect={false}
          enterKeyHint="search"
          value={filter.query}
          onChangeText={query => onChange({ ...filter, query })}
        />
        <OptionButton
          iconOnly
          role="switch"
          icon="star"
          label={t('songs.favouritesOnly')}
          checked={filter.favouritesOnly}
          onPress={() =>
            onChange({ ...filter, favouritesOnly: !filter.favouritesOnly })
          }
        />
      </Line>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <Line role="radiogroup" aria-label={t('songs.genre')}>
          {[{ id: null, name: t('songs.allGenres') }, ...genres].map(
            ({ id, name }) => (
              <Chip
                key={id}
                label={name}
                checked={id === filter.genre}
                onPress={() => onChange({ ...filter, genre: id })}
              />
            ),
          )}
        </Line>
      </ScrollView>
    </Header>
  );
}
