import { parseMessage } from './parseMessage';

const parseDetail = (detail: string) => parseMessage(`8/1 0630 太古城>機場 ${detail}`);

test('a clear message has no doubtful field', () => {
  expect(parseDetail('2人3喼 $380 陳生 91234567').doubtfulFields).toEqual([]);
});

describe('price', () => {
  test.each([
    ['三百八', 380],
    ['三百零五蚊', 305],
    ['千二蚊', 1200],
    ['3舊水', 300],
    ['HK$1,200', 1200],
    ['$1.2k', 1200],
    ['$380 隧道費$50', 380],
  ])('%s is %d', (detail, expected) => {
    expect(parseDetail(detail)).toMatchObject({ priceHkd: expected, priceMode: 'fixed' });
  });

  test.each([
    '8折',
    '$400 8折',
    '咪錶+$50',
    '$300-350',
    '¥400',
    '每人$100',
    '訂金$100',
    '$300/小時',
  ])('%s is not the price of the trip', (detail) => {
    expect(parseDetail(detail)).toMatchObject({ priceHkd: null, priceMode: 'none' });
  });

  test('hourly hire costs the rate times the hours', () => {
    expect(parseDetail('包鐘 三個半鐘 $300/小時')).toMatchObject({
      priceHkd: 1050,
      priceMode: 'hourly',
    });
  });
});

describe('phone', () => {
  test.each([
    ['(852) 9123-4567', '+85291234567'],
    ['00852 91234567', '+85291234567'],
    ['+853 6612 3456', '+85366123456'],
    ['+852 9123 4567 380', '+85291234567'],
    ['138 0013 8000', '+8613800138000'],
  ])('%s is %s', (detail, expected) => {
    expect(parseDetail(detail).passengerPhone).toBe(expected);
  });

  test.each(['單號 55120934', '司機 91234567', '912345678', '+999 9123 4567'])(
    '%s is not the passenger’s',
    (detail) => {
      expect(parseDetail(detail).passengerPhone).toBeNull();
    },
  );

  test('the first of two numbers is doubtful', () => {
    expect(parseDetail('91234567 / 61234567')).toMatchObject({
      passengerPhone: '+85291234567',
      doubtfulFields: ['passengerPhone'],
    });
  });
});

test.each(['車牌 CX 505', 'Room B1205', 'T1 380', '1830房'])('%s is not a flight', (detail) => {
  expect(parseDetail(detail).flightNo).toBeNull();
});

describe('route', () => {
  test('the last of several stops is the drop-off, and doubtful', () => {
    expect(parseMessage('8/1 0630 中環→旺角→機場')).toMatchObject({
      pickupAddress: '中環',
      dropoffAddress: '機場',
      doubtfulFields: ['dropoffAddress'],
    });
  });

  test.each([
    ['上水落落馬洲', '上水', '落馬洲'],
    ['金鐘太古廣場去黃大仙', '金鐘太古廣場', '黃大仙'],
    ['日出康城去旺角', '日出康城', '旺角'],
    ['Ma On Shan to To Kwa Wan', 'Ma On Shan', 'To Kwa Wan'],
    ['Ritz-Carlton - Sai Kung', 'Ritz-Carlton', 'Sai Kung'],
  ])('%s keeps both names whole', (route, pickupAddress, dropoffAddress) => {
    expect(parseMessage(`8/1 0630 ${route}`)).toMatchObject({ pickupAddress, dropoffAddress });
  });

  test('a placeholder under a label is not an address', () => {
    expect(parseMessage('上車：旺角\n落車：待定').dropoffAddress).toBeNull();
  });
});
