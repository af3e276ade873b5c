import { useTranslation } from 'react-i18next';
import { useSetting, useSettingsStore } from '../../context/SettingsContext';
import { useAskName } from '../../hooks/useAskName';
import { optionalText } from '../../notebook/fields';
import { Glyph, Row, RowGroup } from '../common';

/** The heading of every shared page, which a tap changes. */
export function LibraryName() {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  const name = useSetting('libraryName');
  const askName = useAskName();
  const rename = () =>
    askName({
      title: t('links.libraryName.title'),
      label: t('links.libraryName.label'),
      field: 'libraryName',
      initial: name,
      onSave: typed =>
        settings.update({ libraryName: optionalText('libraryName', typed) }),
    });
  return (
    <RowGroup>
      <Row
        icon="bookshelf"
        title={name ?? t('links.libraryName.untitled')}
        subtitle={t('links.libraryName.hint')}
        trailing={<Glyph name="pencil-outline" />}
        onPress={rename}
      />
    </RowGroup>
  );
}
