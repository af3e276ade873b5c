import type { TFunction } from 'i18next';
import { isBarePage } from '../../contract/names';

export const pageLabel = (t: TFunction, page: string | undefined) =>
  page && isBarePage(page) ? t('common.page', { page }) : page;
