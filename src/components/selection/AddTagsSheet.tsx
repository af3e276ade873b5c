import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { problemUnlessBlank } from '../../notebook/fields';
import { ActionButton, Sheet } from '../common';
import { chosenTagNames, type TagFields } from '../editor/quoteFields';
import { TagsField } from '../editor/TagsField';

export function AddTagsSheet({
  onChosen,
}: {
  onChosen(tagNames: string[]): void;
}) {
  const { t } = useTranslation();
  const { form, submit } = useCheckedForm<TagFields>(
    { tagNames: [], typedTag: '' },
    { typedTag: problemUnlessBlank('tagName') },
  );
  const confirmDiscard = useConfirmDiscard();
  const save = submit(async fields => onChosen(chosenTagNames(fields)));
  return (
    <Sheet
      title={t('selection.addTags')}
      confirmClose={form.formState.isDirty ? confirmDiscard : undefined}
      footer={<ActionButton label={t('common.save')} onPress={save} />}
    >
      <FormProvider {...form}>
        <TagsField autoFocus />
      </FormProvider>
    </Sheet>
  );
}
