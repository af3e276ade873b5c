import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  FormField,
  Later,
  RowGroup,
  Screen,
  ScrollingBody,
  ScrollingForm,
  Section,
} from '../components/common';
import { LimitFields } from '../components/link/LimitFields';
import { TOGGLES } from '../components/link/linkOptions';
import { NoServer } from '../components/link/NoServer';
import { ScopeField } from '../components/link/ScopeField';
import { ToggleField } from '../components/link/ToggleField';
import { useLinkForm } from '../components/link/useLinkForm';
import { usePlatform } from '../context/PlatformContext';
import type { ScreenProps } from '../types/routes';

export function LinkEditorScreen({ route }: ScreenProps<'LinkEditor'>) {
  const { t } = useTranslation();
  const { shareBackend } = usePlatform();
  const { form, review } = useLinkForm(route.params);
  const title = t(route.params.linkId ? 'links.edit' : 'links.new');
  if (!shareBackend) {
    return (
      <Screen kind="editor" title={title}>
        <ScrollingBody>
          <NoServer />
        </ScrollingBody>
      </Screen>
    );
  }
  return (
    <Screen
      kind="editor"
      title={title}
      actions={
        <ActionButton label={t('links.preview.action')} onPress={review} />
      }
    >
      <ScrollingForm>
        <FormField
          control={form.control}
          name="recipientLabel"
          label={t('links.recipient')}
          placeholder={t('links.recipientHint')}
          enterKeyHint="done"
        />
        <ScopeField form={form} />
        <Later>
          <Section title={t('links.alsoShow')}>
            <RowGroup>
              {TOGGLES.map(toggle => (
                <ToggleField
                  key={toggle.name}
                  control={form.control}
                  {...toggle}
                />
              ))}
            </RowGroup>
          </Section>
          <LimitFields form={form} />
        </Later>
      </ScrollingForm>
    </Screen>
  );
}
