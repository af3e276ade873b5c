import { useTranslation } from 'react-i18next';
import type { TextField } from '../../contract/textFields';
import { ActionButton, FormField, Sheet } from '../components/common';
import { useLayer, usePresent } from '../context/OverlayContext';
import { describeError } from '../i18n/describeError';
import { useCheckedForm } from './useCheckedForm';
import { useConfirmDiscard } from './useConfirmDiscard';

interface NameSheetProps {
  title: string;
  label: string;
  field: TextField;
  initial?: string;
  /** If it rejects, the sheet stays open with the reason under the field. */
  onSave(name: string): Promise<unknown>;
}

/** Opens a sheet that asks for one name, to create or rename something. */
export function useAskName() {
  const present = usePresent();
  return (props: NameSheetProps) => present(() => <NameSheet {...props} />);
}

function NameSheet({
  title,
  label,
  field,
  initial = '',
  onSave,
}: NameSheetProps) {
  const { t } = useTranslation();
  const { dismiss } = useLayer();
  const confirmDiscard = useConfirmDiscard();
  const { form, control, submit } = useCheckedForm(
    { name: initial },
    { name: field },
  );
  const save = submit(({ name }) =>
    onSave(name).then(dismiss, error =>
      form.setError('name', { message: describeError(t, error) }),
    ),
  );
  return (
    <Sheet
      title={title}
      confirmClose={form.formState.isDirty ? confirmDiscard : undefined}
      footer={<ActionButton label={t('common.save')} onPress={save} />}
    >
      <FormField
        control={control}
        name="name"
        label={label}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
