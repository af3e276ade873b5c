import { captureTours } from './capture';
import { libraryTours } from './library';
import { settingsTours } from './settings';

export const TOURS = [captureTours, libraryTours, settingsTours].flatMap(
  tours => Object.entries(tours),
);
