import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Caption, Group, Row, Strong } from '../Primitives';
import { Announcement } from './Announcement';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

const ICONS = {
  good: 'check-circle-outline',
  bad: 'alert-circle-outline',
  waiting: 'alert-outline',
  accent: 'information-outline',
} as const;

type BoxTone = keyof typeof ICONS;

const Box = styled(Group)<{ $tone: BoxTone }>`
  padding: 8px 16px;
  border: 1px solid ${({ theme, $tone }) => theme[$tone]};
  border-radius: 4px;
  background-color: ${({ theme }) => theme.page};
`;

const Words = styled(Announcement)`
  flex: 1;
`;

interface Props {
  tone: BoxTone;
  title: string;
  detail?: string;
  icon?: IconName;
  onClose?(): void;
}

export function MessageBox({
  tone,
  title,
  detail,
  icon,
  onClose,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const { t } = useTranslation();
  return (
    <Box $tone={tone}>
      <Row>
        <Words text={[title, detail].filter(Boolean).join('. ')}>
          <Row>
            <Icon name={icon ?? ICONS[tone]} tone={tone} />
            <Strong>{title}</Strong>
          </Row>
          {detail && <Caption>{detail}</Caption>}
        </Words>
        {onClose && (
          <Button
            bare
            iconOnly
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        )}
      </Row>
      {children}
    </Box>
  );
}
