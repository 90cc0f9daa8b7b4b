import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { useSetting } from '../../hooks/store';
import { PALETTES } from '../../Palettes';
import { Group, Heading, TOUCH_SIZE, RadioGroup } from '../../Primitives';
import { Icon } from '../../widgets/Icon';
import { Touchable } from '../../widgets/Touchable';

const Swatch = styled(Touchable)`
  flex-grow: 1;
  width: 21%;
  height: ${TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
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
      <RadioGroup aria-label={t('settings.palette')}>
        {PALETTES.map((palette, i) => (
          <Swatch
            key={palette.name}
            role="radio"
            aria-checked={i + 1 === paletteId}
            aria-label={t(`settings.palettes.${palette.name}`)}
            style={{ backgroundColor: palette[mode] }}
            onPress={() => setPaletteId(i + 1)}
          >
            {i + 1 === paletteId && <Icon name="check-bold" tone="page" />}
          </Swatch>
        ))}
      </RadioGroup>
    </Group>
  );
}
