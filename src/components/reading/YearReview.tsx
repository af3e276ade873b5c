import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingYear } from '../../notebook/reading/years';
import { Later, Panel, Stepper } from '../common';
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
  // What is in view answers a tap at once, and the rankings follow.
  const charted = useDeferredValue(shown);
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
      <Later>
        <Rankings year={charted} />
      </Later>
    </>
  );
}

const Rankings = memo(({ year }: { year: ReadingYear }) => (
  <>
    <KindChart year={year} />
    <MostQuotedBooks counts={year.books} />
    <MostQuotedCharacters counts={year.characters} />
  </>
));
