import { parseMessage } from './parseMessage';

const parseTime = (timeText: string, now?: string) => parseMessage(`${timeText} 旺角去西貢`, now);

describe('pasted on Thursday 7 January at 15:00', () => {
  test.each([
    ['聽日下晝三點三', '2027-01-08 15:15'],
    ['聽日下晝三點三分', '2027-01-08 15:03'],
    ['聽日下晝三點零五', '2027-01-08 15:05'],
    ['聽日下晝兩點搭半', '2027-01-08 14:30'],
    ['聽朝7點 3個字', '2027-01-08 07:15'],
    ['聽朝七點 半', '2027-01-08 07:30'],
    ['聽朝7點過5分', '2027-01-08 07:05'],
    ['今晚12點半', '2027-01-08 00:30'],
    ['今晚凌晨2點', '2027-01-08 02:00'],
    ['今日5點', '2027-01-07 17:00'],
    ['下星期二 0630', '2027-01-12 06:30'],
    ['下星期五 0630', '2027-01-15 06:30'],
    ['禮拜日 0630', '2027-01-10 06:30'],
    ['2/3 0630', '2027-03-02 06:30'],
    ['1/15 0630', '2027-01-15 06:30'],
    ['9/1 24:00', '2027-01-10 00:00'],
    ['9/1 10:30 (晚)', '2027-01-09 22:30'],
    ['15 Jan 2027 2030', '2027-01-15 20:30'],
    ['tomorrow 10:30p', '2027-01-08 22:30'],
    ['個半鐘後', '2027-01-07 16:30'],
    ['in 2 hours', '2027-01-07 17:00'],
    ['1小時30分鐘後', '2027-01-07 16:30'],
  ])('%s is %s', (timeText, expected) => {
    expect(parseTime(timeText).pickupAt).toBe(expected);
  });

  test.each([
    ['no morning or evening', '聽日7點'],
    ['no exact minute', '聽朝七點幾'],
    ['two hours', '聽朝六七點'],
    ['a Mandarin or a Cantonese minute', '明早八点五'],
    ['minutes before the hour', '明早差十分八点'],
    ['a weekday that contradicts the date', '9/1 (五) 0800'],
    ['a date that does not exist', '31/2 0800'],
    ['a date that is near only if read month first', '1/8 0800'],
    ['a past date', '6/1 0800'],
    ['two days', '星期六日 朝早8點'],
    ['a recurring day', '逢星期一 0800'],
    ['a lunar date', '年初二 0800'],
    ['a date in an unknown spelling', '0800 12 1'],
    ['"next" before a day of this week', 'next Saturday 8am'],
    ['a shift', '聽朝6點 遲半個鐘'],
    ['a cancellation', '聽朝6點取消'],
    ['only a deadline', '聽朝9點前要到'],
  ])('the time is empty and doubtful with %s', (_reason, timeText) => {
    const booking = parseTime(timeText);

    expect(booking.pickupAt).toBeNull();
    expect(booking.doubtfulFields).toContain('pickupAt');
  });

  test('a time without a date is its next occurrence, and doubtful', () => {
    expect(parseTime('0630')).toMatchObject({
      pickupAt: '2027-01-08 06:30',
      doubtfulFields: ['pickupAt'],
    });
  });

  test('the date is given when only the time of day is ambiguous', () => {
    expect(parseTime('聽日7點')).toMatchObject({ pickupDate: '2027-01-08', pickupTime: null });
  });
});

describe('pasted at 00:40', () => {
  const now = '2027-01-08 00:40';

  test('聽朝 gives the time of day and no date', () => {
    expect(parseTime('聽朝6點', now)).toMatchObject({
      pickupAt: null,
      pickupDate: null,
      pickupTime: '06:00',
    });
  });

  test('今晚2點 is in the current night', () => {
    expect(parseTime('今晚2點', now).pickupAt).toBe('2027-01-08 02:00');
  });

  test.each([
    '[7/1/2027, 23:10:05] Amy:',
    '[11:10 PM, 1/7/2027] Amy:',
    '[7/1 下午11:10] +852 6111 2222:',
    '[2027/1/7 23:10] Amy:',
    '07/01/2027, 23:10 - Amy:',
  ])('聽朝 counts from the header %s', (header) => {
    expect(parseTime(`${header} 聽朝6點`, now).pickupAt).toBe('2027-01-08 06:00');
  });
});

test('下星期二 is ambiguous on a Sunday', () => {
  expect(parseTime('下星期二 0630', '2027-01-10 12:00').pickupAt).toBeNull();
});

describe('with a flight', () => {
  test('a stated pickup time wins over the landing time', () => {
    expect(parseMessage('接機 CX505 9/1 2130落機 2215上車').pickupAt).toBe('2027-01-09 22:15');
  });

  test('a landing time alone is the pickup time, and doubtful', () => {
    expect(parseMessage('接機 CX505 9/1 2130落機')).toMatchObject({
      pickupAt: '2027-01-09 21:30',
      doubtfulFields: ['pickupAt'],
    });
  });

  test.each([
    '送機 9/1 CX548 0855 何文田',
    '聽朝9點機 旺角去機場',
    'tomorrow flying at 9am, Central to airport',
    'tomorrow need to be at airport at 7am, from Central',
    '接機 CX505 9/1 1830-2230 去太古',
    '接機 CX252 9/1 1820起飛 1405到 去太古',
  ])('%s gives no pickup time', (text) => {
    expect(parseMessage(text).pickupAt).toBeNull();
  });
});
