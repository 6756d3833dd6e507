import { defineMessages } from '../../defineMessages';

export const places = defineMessages({
  en: {
    nearest: 'Nearest {{distance}}',
    count: '{{count}} by district',
    search: 'Street or district',
    openNow: 'Open now',
    crossHarbour: 'Cross-harbour',
    taxiType: 'Taxi type',
    taxiTypes: { all: 'All', urbanTaxi: 'Urban', ntTaxi: 'NT', lantauTaxi: 'Lantau' },
    otherDistricts: 'Other districts',
    openStates: {
      open: 'Open',
      closed: 'Closed',
      suspended: 'Out of service',
      unknown: 'Hours unknown',
    },
    openUntil: 'Open until {{time}}',
    opensAt: 'Closed · opens {{time}}',
    useLocation: 'Show nearest first',
    locationStatus: {
      pending: 'Finding where you are…',
      denied: 'Allow location to see the nearest first.',
      unavailable: 'Your position was not found. Check that location is turned on.',
    },
    map: 'Map',
    list: 'List',
    showOnMap: 'Shows it on the map',
  },
  zh: {
    nearest: '最近 {{distance}}',
    count: '各區共 {{count}} 個',
    search: '街道或地區',
    openNow: '現正開放',
    crossHarbour: '過海的士站',
    taxiType: '的士類別',
    taxiTypes: { all: '全部', urbanTaxi: '市區', ntTaxi: '新界', lantauTaxi: '大嶼山' },
    otherDistricts: '其他地區',
    openStates: {
      open: '開放中',
      closed: '已關閉',
      suspended: '暫停服務',
      unknown: '開放時間不詳',
    },
    openUntil: '開放至 {{time}}',
    opensAt: '已關閉 · {{time}} 開放',
    useLocation: '由近至遠排列',
    locationStatus: {
      pending: '正在定位…',
      denied: '允許定位後，可以由近至遠排列。',
      unavailable: '未能定位，請檢查手機是否已開啟定位。',
    },
    map: '地圖',
    list: '列表',
    showOnMap: '在地圖上顯示',
  },
});

export const lpg = defineMessages({
  en: {
    lowest: 'From ${{price}}',
    lowestInMonth: 'From ${{price}} ({{month}})',
    prices: 'A litre',
    pricesOfMonth: 'A litre in {{month}}',
    otherMonth: 'These are not this month’s prices.',
    order: 'Sort by',
    orders: { price: 'Cheapest', distance: 'Nearest' },
  },
  zh: {
    lowest: '最平 ${{price}}',
    lowestInMonth: '{{month}}最平 ${{price}}',
    prices: '每公升價格',
    pricesOfMonth: '{{month}}每公升價格',
    otherMonth: '這些不是本月的價格。',
    order: '排序',
    orders: { price: '最平', distance: '最近' },
  },
});
