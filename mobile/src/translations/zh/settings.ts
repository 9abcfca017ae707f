import type { settings as en } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof en> = {
  locale: 'zh-HK',
  picker: { date: '日期，{{value}}', time: '時間，{{value}}' },
  firstLaunch: {
    tagline: '香港交通指南',
    title: '正在取得時間表',
    message: '下載後，即使沒有網絡也可查路線、找車站和規劃行程。',
    failedTitle: '未能取得時間表',
  },
  update: {
    progress: '時間表下載進度',
    checking: '正在連線…',
    downloading: '正在下載… {{percent}}%',
    installing: '即將完成…',
    current: '時間表已是最新版本。',
    updated: '已更新時間表。',
    oldTimetableKept: '{{failure}}現有的時間表仍可使用。',
    failure: {
      connection: '未能連線，請檢查網絡後再試。',
      storage: '儲存空間不足，請騰出空間後再試。',
      corrupt: '下載的檔案已損壞，請再試一次。',
      newerFormat: '最新的時間表需要較新版本的點去，請更新應用程式。',
    },
  },
  language: { title: '語言', system: '自動', en: 'English', zh: '繁體中文' },
  theme: { title: '外觀', system: '自動', light: '淺色', dark: '深色' },
  timetable: {
    title: '時間表',
    feedDate: '{{date}}發佈',
    checkedAt: '上次檢查：{{date}}',
    updateNow: '立即更新',
  },
  about: '關於',
  version: '版本 {{version}}',
  clearData: {
    title: '清除我的資料',
    summary: '常用路線、已儲存地點、記錄及設定',
    question: '清除你的資料？',
    message:
      '這會從手機移除常用路線、已儲存地點、記錄及設定，而且無法復原。時間表及你發表過的評論會保留。',
    confirm: '清除資料',
    done: '已清除你的資料。',
  },
  credits: {
    title: '鳴謝',
    summary: '點去所用的開放數據',
    introduction: '點去以開放數據製作，屬獨立應用程式，並不代表下列機構。',
    transport: '時間表及到站時間',
    places: '地圖及地點',
    app: '應用程式',
    sources: {
      dataGovHk: { name: 'DATA.GOV.HK 開放數據平台', use: '政府開放數據及公眾假期' },
      transportDepartment: { name: '運輸署', use: '路線、車站、時間表、車資及小巴到站時間' },
      mtr: { name: '港鐵公司', use: '港鐵、輕鐵及港鐵巴士的車站、車資及到站時間' },
      kmb: { name: '九巴及龍運巴士', use: '車站及到站時間' },
      citybus: { name: '城巴', use: '車站及到站時間' },
      nlb: { name: '新大嶼山巴士', use: '車站及到站時間' },
      openStreetMap: { name: '© OpenStreetMap 貢獻者', use: '地圖、街道及地點 · ODbL' },
      protomaps: { name: 'Protomaps', use: '地圖圖塊' },
      naturalEarth: { name: 'Natural Earth', use: '世界輪廓 · 公有領域' },
      landsDepartment: { name: '地政總署', use: '地點、地址及車站出口' },
      foodDepartment: { name: '食物環境衞生署', use: '持牌食肆' },
      geoNames: { name: 'GeoNames', use: '世界城市 · CC BY 4.0' },
      wikidata: { name: '維基數據', use: '世界地標 · CC0' },
      audiala: { name: 'Data by Audiala — audiala.com', use: '地標中文名稱 · CC BY 4.0' },
      wikimediaCommons: { name: '維基共享資源', use: '相片，每張均註明作者及授權條款' },
      mapLibre: { name: 'MapLibre', use: '地圖繪製 · BSD 授權' },
      inter: { name: 'Inter', use: '字體 · SIL 開放字型授權' },
      ionicons: { name: 'Ionicons', use: '圖示 · MIT 授權' },
    },
  },
  privacy: {
    title: '私隱',
    summary: '毋須帳戶，沒有廣告，不作追蹤',
    topics: {
      device: {
        title: '只留在手機的資料',
        text: '你的常用路線、已儲存地點、記錄及設定。搜尋路線、尋找附近車站和規劃行程都在手機上進行。',
      },
      server: {
        title: '伺服器收到的資料',
        text: '你查看到站時間的車站和路線、你搜尋的地點名稱，以及搜尋或步行的起點（可能是你的位置）。這些資料只用於回覆查詢，位置和搜尋字詞都不會記入日誌。',
      },
      location: {
        title: '你的位置',
        text: '只在開啟點去時使用；在背景則只限落車提示生效期間。落車提示不會傳送你的位置。',
      },
      speech: {
        title: '語音輸入',
        text: '手機的語音服務會把語音轉為文字，過程中可能傳送給 Apple 或 Google。點去不會保留錄音。',
      },
      reviews: {
        title: '評分及評論',
        text: '內容會公開。這部手機隨機產生的密鑰讓你修改或刪除自己的評論，不會透露你的身份。',
      },
      photos: {
        title: '相片及街景',
        text: '由維基共享資源等發佈網站載入，這些網站會看到你的 IP 位址。',
      },
    },
  },
};
