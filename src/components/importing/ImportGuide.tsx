import { useTranslation } from 'react-i18next';
import { IMPORT_FORMATS } from '../../notebook/importing/content';
import {
  ActionButton,
  AppText,
  Row,
  RowGroup,
  Screen,
  ScrollingBody,
  Section,
  Stack,
} from '../common';
import { FORMAT_LOOKS } from './formatLooks';

export function ImportGuide({ onChoose }: { onChoose(): void }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('importScreen.title')}
      footer={
        <ActionButton
          icon="folder-open-outline"
          label={t('importScreen.choose')}
          onPress={onChoose}
        />
      }
    >
      <ScrollingBody>
        <Stack gap="xs">
          <AppText variant="bookTitle">{t('importScreen.guide.title')}</AppText>
          <AppText tone="muted">{t('importScreen.guide.message')}</AppText>
        </Stack>
        <Section title={t('importScreen.guide.where')}>
          <RowGroup>
            {IMPORT_FORMATS.map(format => (
              <Row
                key={format}
                {...FORMAT_LOOKS[format]}
                title={t(`importing.formats.${format}`)}
                subtitle={t(`importing.whereToFind.${format}`)}
              />
            ))}
            <Row
              icon="archive-outline"
              title={t('importScreen.guide.backup')}
              subtitle={t('importScreen.guide.whereBackup')}
            />
          </RowGroup>
        </Section>
      </ScrollingBody>
    </Screen>
  );
}
