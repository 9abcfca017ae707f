import type { reminder as en } from '../en/reminder';
import type { Translation } from '../types';

export const reminder: Translation<typeof en> = {};
