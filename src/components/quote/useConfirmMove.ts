import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../hooks/usePrompts';
import type { Character } from '../../types/model';

/** Says which characters a change of book would drop, if any, and resolves to whether to go on. */
export function useConfirmMove() {
  const { t } = useTranslation();
  const { confirm } = usePrompts();
  return async (lost: readonly Character[]) =>
    lost.length === 0 ||
    confirm({
      title: t('editor.moving.title'),
      message: t('editor.moving.message', {
        count: lost.length,
        names: lost.map(({ name }) => name).join(', '),
      }),
      confirmLabel: t('editor.moving.confirm'),
    });
}
