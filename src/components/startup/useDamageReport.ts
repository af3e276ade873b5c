import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { usePrompts } from '../../hooks/usePrompts';
import { translateMessage } from '../../i18n';

/** Says once what opening the notebook had to recover. */
export function useDamageReport() {
  const { damage } = useServices();
  const { tell } = usePrompts();
  const { t } = useTranslation();
  const report = useEffectEvent(() =>
    tell({
      title: t('common.recovered'),
      message: damage.map(message => translateMessage(t, message)).join('\n\n'),
    }),
  );
  useEffect(() => {
    if (damage.length > 0) {
      report();
    }
  }, [damage]);
}
