import { captureTours } from '../../dev/tours/capture';
import { libraryTours } from '../../dev/tours/library';
import { settingsTours } from '../../dev/tours/settings';
import { testTours } from './support/audit';

testTours({ ...captureTours, ...libraryTours, ...settingsTours });
