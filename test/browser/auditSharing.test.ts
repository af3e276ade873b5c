import { dataTours } from '../../dev/tours/data';
import { imageTours } from '../../dev/tours/image';
import { linksTours } from '../../dev/tours/links';
import { testTours } from './support/audit';

testTours({ ...linksTours, ...dataTours, ...imageTours });
