import { captureTours } from './capture';
import { dataTours } from './data';
import { imageTours } from './image';
import { libraryTours } from './library';
import { linksTours } from './links';
import { readingTours } from './reading';
import { searchTours } from './search';
import { settingsTours } from './settings';

export const TOURS = [
  captureTours,
  libraryTours,
  searchTours,
  readingTours,
  imageTours,
  linksTours,
  dataTours,
  settingsTours,
].flatMap(tours => Object.entries(tours));
