import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { displayName, version } from '../../app.json';
import { libraries, paragraphs } from '../../content/licences.json';
import {
  Body,
  Caption,
  Column,
  Heading,
  Inset,
  Panel,
  Strong,
  Title,
} from '../../Primitives';
import { ListRow } from '../../widgets/ListRow';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const [openName, setOpenName] = useState<string | null>(null);
  return (
    <Column>
      <FlashList
        data={libraries}
        ListHeaderComponent={
          <>
            <Inset>
              <Title>{displayName}</Title>
              <Caption $centred>{t('settings.version', { version })}</Caption>
              <Strong $centred>{t('settings.privacy')}</Strong>
              <Body $centred>{t('settings.privacyDetail')}</Body>
            </Inset>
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
