import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { useSetting } from '../../hooks/store';
import { PALETTES } from '../../Palettes';
import { Group, Heading, TOUCH_SIZE, RadioGroup } from '../../Primitives';
import { Icon } from '../../widgets/Icon';
import { Chakana } from '../../widgets/Motif';
import { Touchable } from '../../widgets/Touchable';

const Swatches = styled(RadioGroup)`
  column-gap: 0;
`;

const Swatch = styled(Touchable)<{ $chosen: boolean }>`
  width: 16.66%;
  min-width: ${TOUCH_SIZE}px;
  height: ${TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
  border: 2px solid
    ${({ theme, $chosen }) => ($chosen ? theme.text : theme.page)};
  border-radius: 4px;
`;

export function PalettePicker(): ReactElement {
  const { t } = useTranslation();
  const { mode } = useTheme();
  const [paletteId, setPaletteId] = useSetting('paletteId');
  return (
    <Group>
      <Heading>
        {t('settings.palette')} ·{' '}
        {t(`settings.palettes.${PALETTES[paletteId - 1].name}`)}
      </Heading>
      <Swatches aria-label={t('settings.palette')}>
        {PALETTES.map((palette, i) => (
          <Swatch
            key={palette.name}
            role="radio"
            aria-checked={i + 1 === paletteId}
            aria-label={t(`settings.palettes.${palette.name}`)}
            onPress={() => setPaletteId(i + 1)}
            $chosen={i + 1 === paletteId}
          >
            <Chakana size={36} colour={palette[mode]}>
              {i + 1 === paletteId && (
                <Icon name="check-bold" tone="page" size={20} />
              )}
            </Chakana>
          </Swatch>
        ))}
      </Swatches>
    </Group>
  );
}
