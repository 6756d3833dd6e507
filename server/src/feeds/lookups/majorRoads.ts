const MAJOR_ROAD_TYPE =
  /Tunnel|Harbour Crossing|Highway|Expressway|Corridor|Bypass|隧道|公路|走廊|繞道|幹線/i;

/** Trunk roads and bridges whose names do not show their class. */
const TRUNK_ROADS = [
  ['Tsing Ma Bridge', '青馬大橋'],
  ['Kap Shui Mun Bridge', '汲水門大橋'],
  ['Ting Kau Bridge', '汀九橋'],
  ['Stonecutters Bridge', '昂船洲大橋'],
  ['Shenzhen Bay Bridge', '深圳灣公路大橋'],
  ['Lantau Link', '青嶼幹線'],
  ['Cross Bay Link', '跨灣連接路'],
  ['Hong Kong Link Road', '香港連接路'],
  ['Tuen Mun Road', '屯門公路'],
  ['Tai Po Road', '大埔公路'],
  ['Tsuen Wan Road', '荃灣路'],
  ['Kwai Chung Road', '葵涌道'],
  ['Sha Tin Road', '沙田路'],
  ['Lung Cheung Road', '龍翔道'],
  ['Ching Cheung Road', '呈祥道'],
  ['Kwun Tong Road', '觀塘道'],
  ['Tseung Kwan O Road', '將軍澳道'],
  ['Kai Fuk Road', '啟福道'],
  ['Prince Edward Road East', '太子道東'],
  ['Princess Margaret Road', '公主道'],
  ['Waterloo Road', '窩打老道'],
  ['Gascoigne Road', '加士居道'],
  ['Chatham Road North', '漆咸道北'],
  ['Gloucester Road', '告士打道'],
  ['Harcourt Road', '夏慤道'],
  ['Connaught Road', '干諾道'],
  ['Canal Road Flyover', '堅拿道天橋'],
  ['Wong Chuk Hang Road', '黃竹坑道'],
].flat();

/** `road` may end with a direction in brackets, which can name another road and is ignored. */
export function isMajorRoad(road: string): boolean {
  const name = road.replace(/[(（].*/, '');
  return MAJOR_ROAD_TYPE.test(name) || TRUNK_ROADS.some((trunkRoad) => name.startsWith(trunkRoad));
}
