import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { displayName, version } from '../../app.json';
import { libraries, paragraphs } from '../../content/licences.json';
import {
  Body,
  Caption,
  Centred,
  Column,
  Heading,
  Inset,
  Panel,
  Title,
} from '../../Primitives';
import { Icon } from '../../widgets/Icon';
import { List } from '../../widgets/List';
import { ListRow } from '../../widgets/ListRow';
import { Chakana } from '../../widgets/Motif';
import { Section } from './Section';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const [openName, setOpenName] = useState<string | null>(null);
  return (
    <Column>
      <List
        data={libraries}
        ListHeaderComponent={
          <>
            <Inset>
              <Centred>
                <Chakana size={108}>
                  <Icon name="guitar-acoustic" tone="accent" size={56} />
                </Chakana>
              </Centred>
              <Title>{displayName}</Title>
              <Body $centred>{t('settings.tagline')}</Body>
              <Caption $centred>{t('settings.version', { version })}</Caption>
            </Inset>
            <Section icon="shield-check-outline" title={t('settings.privacy')}>
              <Caption>{t('settings.privacyDetail')}</Caption>
            </Section>
            <Inset>
              <Heading role="heading">{t('settings.licences')}</Heading>
            </Inset>
          </>
        }
        renderItem={({ item: { name, licence, text } }) => {
          const open = name === openName;
          return (
            <>
              <ListRow
                aria-expanded={open}
                highlighted={open}
                title={name}
                details={[licence]}
                onPress={() => setOpenName(open ? null : name)}
              />
              {open && (
                <Panel>
                  <Caption>
                    {text.map(paragraph => paragraphs[paragraph]).join('\n\n')}
                  </Caption>
                </Panel>
              )}
            </>
          );
        }}
      />
    </Column>
  );
}
