import type { map as en } from '../en/map';
import type { Translation } from '../types';

export const map: Translation<typeof en> = {};
