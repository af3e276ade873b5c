import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionButton,
  ChoiceRow,
  Dialog,
  Row,
  RowGroup,
  Sheet,
  type ButtonLook,
  type Option,
  type RowProps,
} from '../components/common';
import { usePresent } from '../context/OverlayContext';

interface Wording {
  title: string;
  message?: string;
}

interface Answer<Value> {
  value: Value;
  label: string;
  look?: ButtonLook;
}

interface Confirmation extends Wording {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export type MenuItem = RowProps & { onPress(): void };

/** Questions to the reader. Each resolves to the answer, or to undefined when it is dismissed. */
export function usePrompts() {
  const present = usePresent();
  const { t } = useTranslation();

  return useMemo(() => {
    const ask = <Value,>(wording: Wording, answers: Answer<Value>[]) =>
      present<Value>(close => (
        <Dialog
          {...wording}
          buttons={answers.map(({ value, ...button }) => (
            <ActionButton
              key={button.label}
              grow
              onPress={() => close(value)}
              {...button}
            />
          ))}
        />
      ));

    const confirm = async ({
      confirmLabel,
      cancelLabel,
      destructive,
      ...wording
    }: Confirmation) =>
      !!(await ask(wording, [
        {
          value: false,
          label: cancelLabel ?? t('common.cancel'),
          look: 'soft',
        },
        {
          value: true,
          label: confirmLabel,
          look: destructive ? 'destructive' : 'filled',
        },
      ]));

    const confirmDelete = (wording: Wording) =>
      confirm({
        ...wording,
        confirmLabel: t('common.delete'),
        destructive: true,
      });

    const tell = (wording: Wording) =>
      ask(wording, [{ value: undefined, label: t('common.ok') }]);

    const choose = <Value,>(
      title: string,
      options: readonly Option<Value>[],
      current?: Value,
    ) =>
      present<Value>(close => (
        <Sheet title={title}>
          <View role="radiogroup" aria-label={title}>
            <RowGroup>
              {options.map(({ value, ...row }, index) => (
                <ChoiceRow
                  key={index}
                  role="radio"
                  checked={value === current}
                  onPress={() => close(value)}
                  {...row}
                />
              ))}
            </RowGroup>
          </View>
        </Sheet>
      ));

    async function menu(title: string, items: (MenuItem | false)[]) {
      const chosen = await present<MenuItem>(close => (
        <Sheet title={title}>
          <RowGroup>
            {items.map(
              item =>
                item && (
                  <Row
                    key={item.title}
                    {...item}
                    trailing={null}
                    onPress={() => close(item)}
                  />
                ),
            )}
          </RowGroup>
        </Sheet>
      ));
      chosen?.onPress();
    }

    return { ask, confirm, confirmDelete, tell, choose, menu };
  }, [present, t]);
}
