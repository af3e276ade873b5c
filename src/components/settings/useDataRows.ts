import type { RowProps } from '../common';

export const useDataRows = (): RowProps[] => [];
