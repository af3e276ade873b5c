import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import type { Day } from '../../types/model';
import { dayAfter, dayOf } from '../../utils/days';
import { AppText, Segments, Sheet } from '../common';
import { DayPicker } from './DayPicker';

const PRESET_DAYS = [7, 30];

interface ExpirySheetProps {
  /** Null is never. */
  chosen: Day | null;
  onChoose(day: Day | null): void;
}

export function ExpirySheet({ chosen, onChoose }: ExpirySheetProps) {
  const { t } = useTranslation();
  const today = dayOf(usePlatform().clock.now());
  return (
    <Sheet title={t('links.expiry.title')}>
      <AppText variant="small" tone="muted">
        {t('links.expiry.explained')}
      </AppText>
      <Segments
        label={t('links.expiry.title')}
        options={[
          { value: null, title: t('links.expiry.never') },
          ...PRESET_DAYS.map(count => ({
            value: dayAfter(today, count),
            title: t('links.expiry.inDays', { count }),
          })),
        ]}
        value={chosen}
        onChange={onChoose}
      />
      <DayPicker earliest={today} chosen={chosen} onChoose={onChoose} />
    </Sheet>
  );
}
