import type { common as en } from '../en/common';
import type { Translation } from '../types';

export const common: Translation<typeof en> = {
  appName: 'DimGo 點去',
  tabs: { routes: '路線', nearby: '附近', plan: '行程', places: '地點' },
  tabPosition: '分頁，第 {{number}} 個，共 {{total}} 個',
  modes: { walk: '步行', bus: '巴士', tram: '電車', ferry: '渡輪', rail: '港鐵' },
  all: '全部',
  back: '返回',
  cancel: '取消',
  clear: '清除',
  close: '關閉',
  done: '完成',
  loading: '載入中',
  retry: '再試一次',
  settings: '設定',
  share: '分享',
  undo: '復原',
  openSettings: '開啟設定',
  currentLocation: '目前位置',
  linkFailed: '未能開啟連結。',
  hongKongTime: '所示為香港時間',
  saveFailed: '未能儲存，請騰出儲存空間後再試。',
  minuteUnit: '分鐘',
  minutes: '{{count}}\u00A0分鐘',
  hoursAndMinutes: '{{hours}}\u00A0小時 {{minutes}}\u00A0分鐘',
  metres: '{{value}}\u00A0米',
  kilometres: '{{value}}\u00A0公里',
  notFound: {
    title: '找不到這個頁面',
    message: '連結可能已過時，或有關服務已經停辦。',
    action: '前往路線',
  },
  crash: {
    title: '發生問題',
    message: '你的路線和設定不受影響。',
  },
};
