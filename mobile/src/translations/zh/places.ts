import type { places as en } from '../en/places';
import type { Translation } from '../types';

export const places: Translation<typeof en> = {};
