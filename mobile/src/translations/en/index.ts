export { common } from './common';
export { locations } from './locations';
export { map } from './map';
export { places } from './places';
export { plan } from './plan';
export { reminder } from './reminder';
export { settings } from './settings';
export { transit } from './transit';
