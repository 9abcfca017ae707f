export { common } from './common';
export { map } from './map';
export { places } from './places';
export { plan } from './plan';
export { reminder } from './reminder';
export { settings } from './settings';
export { transit } from './transit';
