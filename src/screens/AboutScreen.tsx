import { useTranslation } from 'react-i18next';
import { version } from '../../package.json';
import {
  AppText,
  IconTile,
  Inline,
  Panel,
  Screen,
  ScrollingBody,
  Section,
  Stack,
} from '../components/common';

const WHAT_LEAVES = [
  { topic: 'covers', icon: 'image-search-outline', tone: 'phrase' },
  { topic: 'links', icon: 'link-variant', tone: 'vocabulary' },
  { topic: 'rest', icon: 'shield-lock-outline', tone: 'good' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.about.title')}>
      <ScrollingBody>
        <Panel>
          <Inline gap="md">
            <IconTile icon="format-quote-open" size={56} />
            <Stack fill>
              <AppText variant="bookTitle">{t('common.appName')}</AppText>
              <AppText variant="small" tone="muted">
                {t('settings.about.version', { version })}
              </AppText>
            </Stack>
          </Inline>
          <AppText>{t('settings.about.tagline')}</AppText>
        </Panel>
        <Section title={t('settings.about.leaves')}>
          {WHAT_LEAVES.map(({ topic, ...tile }) => (
            <Panel key={topic}>
              <Inline gap="md">
                <IconTile {...tile} />
                <AppText variant="strong">
                  {t(`settings.about.${topic}.title`)}
                </AppText>
              </Inline>
              <AppText variant="small" tone="muted">
                {t(`settings.about.${topic}.text`)}
              </AppText>
            </Panel>
          ))}
        </Section>
        <Section title={t('settings.about.credits')}>
          <Panel>
            <AppText variant="small">{t('settings.about.openLibrary')}</AppText>
            <AppText variant="small">{t('settings.about.fonts')}</AppText>
          </Panel>
        </Section>
      </ScrollingBody>
    </Screen>
  );
}
