import type { map as en } from '../en/map';
import type { Translation } from '../types';

export const map: Translation<typeof en> = {
  attribution: '© OpenStreetMap 貢獻者',
  resizeSheet: '調整面板高度',
  unsupported: '這部手機未能顯示地圖，更新系統或可解決。',
};
