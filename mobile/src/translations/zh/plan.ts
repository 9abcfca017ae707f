import type { plan as en } from '../en/plan';
import type { Translation } from '../types';

export const plan: Translation<typeof en> = {};
