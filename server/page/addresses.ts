import type { PageName, SectionView } from '../library/view';

export const SHELF_ID = 'shelf';

export const chapterId = ({ number }: SectionView) => `book-${number}`;

export const pageAddress = (path: string, page: PageName) =>
  page === 1 ? path : `${path}?page=${page}`;
