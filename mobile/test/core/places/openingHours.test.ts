import {
  formatWeekMinute,
  getOpeningStatus,
  groupIntervalsByWeekday,
} from '@/core/places/openingHours';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

/** For example `We 09:30`. */
function parseWeekMinute(text: string) {
  const [day, hours, minutes] = text.split(/[ :]/);
  return WEEKDAYS.indexOf(day) * 1440 + Number(hours) * 60 + Number(minutes);
}

/** Each range is, for example, `We 09:00-We 18:00`. */
function parseIntervals(ranges: string[]) {
  return ranges.map((range) => {
    const [startMinute, endMinute] = range.split('-').map(parseWeekMinute);
    return { startMinute, endMinute };
  });
}

function getStatus(ranges: string[], now: string, timeZone: string | null = 'Asia/Hong_Kong') {
  return getOpeningStatus({ openingIntervals: parseIntervals(ranges), timeZone }, Date.parse(now));
}

function formatWeek(ranges: string[]) {
  return groupIntervalsByWeekday(parseIntervals(ranges)).map((intervals) =>
    intervals
      .map((interval) => [interval.startMinute, interval.endMinute].map(formatWeekMinute).join('-'))
      .join(','),
  );
}

const WEDNESDAY_HOURS = ['We 09:00-We 18:00'];
const SUNDAY_NIGHT_HOURS = ['Mo 00:00-Mo 02:00', 'Su 18:00-Su 24:00'];

describe('getOpeningStatus', () => {
  test('is open from the opening minute', () => {
    expect(getStatus(WEDNESDAY_HOURS, '2027-01-13T09:00+08:00')).toEqual({
      kind: 'open',
      changeMinute: parseWeekMinute('We 18:00'),
      minutesUntilChange: 540,
    });
  });

  test('is closed from the closing minute, until the next week', () => {
    expect(getStatus(WEDNESDAY_HOURS, '2027-01-13T18:00+08:00')).toEqual({
      kind: 'closed',
      changeMinute: parseWeekMinute('We 09:00'),
      minutesUntilChange: 7 * 1440 - 540,
    });
  });

  test('uses the time zone of the place', () => {
    expect(getStatus(WEDNESDAY_HOURS, '2027-01-13T10:00+08:00', 'Europe/Paris')?.kind).toBe(
      'closed',
    );
  });

  test('follows daylight saving time', () => {
    expect(getStatus(WEDNESDAY_HOURS, '2027-07-14T07:30Z', 'Europe/Paris')?.kind).toBe('open');
  });

  test.each(['2027-01-17T23:00+08:00', '2027-01-18T00:30+08:00'])(
    'closes on Monday after a Sunday night, at %s',
    (now) => {
      expect(getStatus(SUNDAY_NIGHT_HOURS, now)).toMatchObject({ kind: 'open', changeMinute: 120 });
    },
  );

  test('recognises a place that never closes', () => {
    expect(getStatus(['Mo 00:00-Su 24:00'], '2027-01-13T03:00+08:00')).toEqual({
      kind: 'alwaysOpen',
    });
  });

  test('recognises a place that never opens', () => {
    expect(getStatus([], '2027-01-13T12:00+08:00')).toEqual({ kind: 'neverOpen' });
  });

  test.each([null, 'Mars/Olympus'])('is unknown in the time zone %s', (timeZone) => {
    expect(getStatus(WEDNESDAY_HOURS, '2027-01-13T12:00+08:00', timeZone)).toBeNull();
  });
});

describe('groupIntervalsByWeekday', () => {
  test('lists both intervals of a day', () => {
    expect(formatWeek(['Tu 11:00-Tu 15:00', 'Tu 18:00-Tu 22:00'])[1]).toBe(
      '11:00-15:00,18:00-22:00',
    );
  });

  test('lists an interval across Sunday midnight under Sunday', () => {
    expect(formatWeek(SUNDAY_NIGHT_HOURS)).toEqual(['', '', '', '', '', '', '18:00-02:00']);
  });

  test('splits an interval of several days at each midnight', () => {
    expect(formatWeek(['Fr 10:00-Su 02:00']).slice(4)).toEqual([
      '10:00-00:00',
      '00:00-00:00',
      '00:00-02:00',
    ]);
  });
});
