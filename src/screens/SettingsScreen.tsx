import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Later,
  Row,
  RowGroup,
  Screen,
  ScrollingBody,
  Section,
  type RowProps,
} from '../components/common';
import { AddQuoteButton } from '../components/quote/AddQuoteButton';
import { ReminderSettings } from '../components/settings/ReminderSettings';
import { useAppearanceRows } from '../components/settings/useAppearanceRows';
import { useDataRows } from '../components/settings/useDataRows';
import { useMissingCoversRow } from '../components/settings/useMissingCoversRow';

const NOTEBOOK_PAGES = [
  {
    route: 'Links',
    icon: 'link-variant',
    tone: 'link',
    title: 'common.pages.links',
  },
  {
    route: 'Tags',
    icon: 'tag-multiple-outline',
    tone: 'verse',
    title: 'editor.tags',
  },
  {
    route: 'Trash',
    icon: 'delete-clock-outline',
    tone: 'muted',
    title: 'trash.title',
  },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notebookRows = NOTEBOOK_PAGES.map(({ route, title, ...look }) => ({
    ...look,
    title: t(title),
    onPress: () => navigation.navigate(route),
  }));
  return (
    <Screen kind="tab" title={t('common.tabs.settings')}>
      <ScrollingBody>
        <RowSection
          title={t('settings.sections.appearance')}
          rows={useAppearanceRows()}
        />
        <ReminderSettings />
        <RowSection
          title={t('settings.sections.notebook')}
          rows={[...notebookRows, ...useMissingCoversRow()]}
        />
        <Later>
          <DataSection />
          <RowGroup>
            <Row
              icon="information-outline"
              title={t('settings.about.title')}
              onPress={() => navigation.navigate('About')}
            />
          </RowGroup>
        </Later>
      </ScrollingBody>
      <AddQuoteButton />
    </Screen>
  );
}

function DataSection() {
  const { t } = useTranslation();
  return (
    <RowSection title={t('settings.sections.data')} rows={useDataRows()} />
  );
}

function RowSection({ title, rows }: { title: string; rows: RowProps[] }) {
  return (
    <Section title={title}>
      <RowGroup>
        {rows.map(row => (
          <Row key={row.title} {...row} />
        ))}
      </RowGroup>
    </Section>
  );
}
