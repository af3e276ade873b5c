import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingYear } from '../../notebook/reading/years';
import { Panel } from '../common';
import { Stepper } from '../common/Stepper';
import { HeatMap } from './HeatMap';
import { KindChart } from './KindChart';
import { MostQuotedBooks, MostQuotedCharacters } from './MostQuoted';
import { Totals } from './Totals';

/** One of these years, the latest at first. */
export function YearReview({ years }: { years: ReadingYear[] }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<number>();
  const shown =
    years.find(({ year }) => year === chosen) ?? years[years.length - 1]!;
  return (
    <>
      <Panel>
        <Stepper
          title={String(shown.year)}
          variant="bookTitle"
          labels={{ previous: t('reading.earlier'), next: t('reading.later') }}
          index={years.indexOf(shown)}
          count={years.length}
          onChange={index => setChosen(years[index]?.year)}
        />
        <Totals year={shown} />
        <HeatMap year={shown} />
      </Panel>
      <Rankings year={shown} />
    </>
  );
}

/** They start below the fold, so the heat map paints first. */
function Rankings(props: { year: ReadingYear }) {
  const year = useDeferredValue<ReadingYear | null>(props.year, null);
  return useMemo(
    () =>
      year && (
        <>
          <KindChart year={year} />
          <MostQuotedBooks counts={year.books} />
          <MostQuotedCharacters counts={year.characters} />
        </>
      ),
    [year],
  );
}
