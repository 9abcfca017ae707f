import type { transit as en } from '../en/transit';
import type { Translation } from '../types';

export const transit: Translation<typeof en> = {};
