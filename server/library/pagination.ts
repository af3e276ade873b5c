import type { Chapter } from './outline';
import type { Part } from './parts';

/** As much of a chapter as is on one page. */
export interface Section extends Chapter {
  /** The chapter's place in the library, from 1. */
  number: number;
  page: number;
  continued: boolean;
}

const PAGE_WEIGHT = 500_000;
/** What an item adds to its own bytes: its markup and, for a book, a cover to fetch. */
const ITEM_WEIGHT = { books: 4000, characters: 200, quotes: 200 };

const weightOf = (part: Part | undefined) =>
  part ? part.bytes + part.items * ITEM_WEIGHT[part.list] : 0;

/** Fills pages in order. Only a chapter too long for a page of its own is split. */
export function paginate(chapters: Chapter[]): Section[][] {
  const pages: Section[][] = [[]];
  let filled = 0;

  function turnPageFor(weight: number): boolean {
    const turns = filled > 0 && filled + weight > PAGE_WEIGHT;
    if (turns) {
      pages.push([]);
      filled = 0;
    }
    return turns;
  }

  chapters.forEach((chapter, index) => {
    function openSection(continued: boolean): Part[] {
      const runs: Part[] = [];
      pages.at(-1)!.push({
        ...chapter,
        runs,
        number: index + 1,
        page: pages.length,
        continued,
      });
      filled += weightOf(chapter.book);
      return runs;
    }

    const whole = chapter.runs.reduce(
      (sum, run) => sum + weightOf(run),
      weightOf(chapter.book),
    );
    const opening = weightOf(chapter.book) + weightOf(chapter.runs[0]);
    turnPageFor(whole <= PAGE_WEIGHT ? whole : opening);

    let runs = openSection(false);
    for (const run of chapter.runs) {
      if (runs.length > 0 && turnPageFor(weightOf(run))) {
        runs = openSection(true);
      }
      runs.push(run);
      filled += weightOf(run);
    }
  });
  return pages;
}
