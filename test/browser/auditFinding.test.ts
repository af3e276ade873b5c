import { readingTours } from '../../dev/tours/reading';
import { searchTours } from '../../dev/tours/search';
import { testTours } from './support/audit';

testTours({ ...searchTours, ...readingTours });
