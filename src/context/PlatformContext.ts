import type { Platform } from '../types/platform';
import { createRequiredContext } from './requiredContext';

export const [PlatformProvider, usePlatform] =
  createRequiredContext<Platform>('PlatformProvider');
