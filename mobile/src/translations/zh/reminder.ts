import type { reminder as en } from '../en/reminder';
import type { Translation } from '../types';

/** A stored reminder has no mode, so its texts avoid 落車, which excludes a ferry. */
export const reminder: Translation<typeof en> = {
  start: '落車提示',
  turnOff: '關閉提示',
  cancel: '取消落車提示',
  pickStop: '你要去哪個站？',
  pickStart: '你現在在哪個站？',
  explanation: '即使鎖上螢幕，也會在前一個站提醒你。',
  startingFrom: '由{{stop}}出發',
  changeStart: '更改',
  stopChoice: '{{stop}}，約 {{duration}}',
  notificationsDenied: '請允許通知，才可收到落車提示。',
  failed: '未能設定落車提示，請再試一次。',
  banner: {
    title: '前往{{stop}}',
    nextStop: '下一站：{{stop}}',
    remaining: {
      position_other: '尚餘 {{count}} 個站',
      time_other: '約餘 {{count}} 個站 · 按時間估計',
    },
    getReady: {
      position: '即將到達，請做好準備',
      time: '按時間估計，請留意站名',
    },
  },
  notification: {
    channel: '落車提示',
    position: { title: '下一站：{{stop}}', body: '即將到達，請做好準備。' },
    time: {
      title: '下一站應該是{{stop}}',
      body: '這裏未能定位，此提示按時間估計，請留意站名。',
    },
    tracking: { title: '前往{{stop}}', body: '點去會在前一個站提醒你。' },
  },
};
