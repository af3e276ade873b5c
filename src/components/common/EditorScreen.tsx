import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { Screen } from './Screen';
import { ScrollingForm } from './Scrolling';

interface EditorScreenProps {
  title: string;
  onSave(): void;
  footer?: ReactNode;
}

/** A form with Save in its header, where the keyboard never covers it. */
export function EditorScreen({
  onSave,
  children,
  ...props
}: PropsWithChildren<EditorScreenProps>) {
  const { t } = useTranslation();
  return (
    <Screen
      kind="editor"
      actions={<ActionButton label={t('common.save')} onPress={onSave} />}
      {...props}
    >
      <ScrollingForm>{children}</ScrollingForm>
    </Screen>
  );
}
