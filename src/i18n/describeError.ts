import type { TFunction } from 'i18next';
import { translateMessage } from '.';
import { DiskFullError } from '../types/files';
import { Refusal } from '../utils/refusal';

export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof Refusal) {
    return translateMessage(t, error);
  }
  return t(
    error instanceof DiskFullError
      ? 'common.errors.diskFull'
      : 'common.errors.unexpected',
  );
}
