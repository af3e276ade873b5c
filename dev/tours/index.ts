import { captureTours } from './capture';
import { libraryTours } from './library';
import { linksTours } from './links';
import { settingsTours } from './settings';

export const TOURS = [
  captureTours,
  libraryTours,
  linksTours,
  settingsTours,
].flatMap(tours => Object.entries(tours));
