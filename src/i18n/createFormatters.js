import 'moment/locale/ar';
import 'moment/locale/de';
import 'moment/locale/es';
import 'moment/locale/fr';
import 'moment/locale/ru';
import 'moment/locale/tr';
import 'moment/locale/uz-latn';

import moment from 'moment';

import { capitalizeText } from './capitalizeText';

// Every language shows Western digits, as phone numbers and codes do.
moment.updateLocale('ar', { postformat: (text) => text.replace(/,/g, '،') });
// Importing a locale activates it, and stored values need the English one.
moment.locale('en');

const WEEKDAY_RANGE_DAYS = 7;

function countDaysAgo(time, now) {
  return moment(now).startOf('day').diff(moment(time).startOf('day'), 'days');
}

export function createFormatters({ t, language, uses24HourClock }) {
  // Moment's `uz` is the Cyrillic script.
  const momentLocale = language === 'uz' ? 'uz-latn' : language;

  function formatMoment(time, format) {
    return moment(time).locale(momentLocale).format(format);
  }

  function formatTime(time) {
    return formatMoment(time, uses24HourClock ? 'HH:mm' : 'h:mm A');
  }

  function formatDate(time, now) {
    return formatMoment(
      time,
      moment(time).isSame(now, 'year') ? t('dateFormats.dayMonth') : t('dateFormats.dayMonthYear'),
    );
  }

  /** "Today", "Tomorrow", "Yesterday", a weekday within the last week, otherwise the date. */
  function formatDay(time, now) {
    const daysAgo = countDaysAgo(time, now);
    if (daysAgo === 0) {
      return t('time.today');
    }
    if (daysAgo === -1) {
      return t('time.tomorrow');
    }
    if (daysAgo === 1) {
      return t('time.yesterday');
    }
    return daysAgo > 1 && daysAgo < WEEKDAY_RANGE_DAYS ? formatMoment(time, 'dddd') : formatDate(time, now);
  }

  function formatDayAndTime(time, now) {
    return t('pickers.dateAndTime', { date: formatDay(time, now), time: formatTime(time) });
  }

  /** The time of day for today, otherwise the day. */
  function formatListTime(time, now) {
    return countDaysAgo(time, now) === 0 ? formatTime(time) : formatDay(time, now);
  }

  /** The largest whole unit: "12m", "3h", "2d". */
  function formatShortDuration(durationMs) {
    const duration = moment.duration(Math.max(0, durationMs));
    if (duration.asHours() >= 48) {
      return t('time.shortDays', { value: Math.floor(duration.asDays()) });
    }
    return duration.asHours() >= 1
      ? t('time.shortHours', { value: Math.floor(duration.asHours()) })
      : t('time.shortMinutes', { value: duration.minutes() });
  }

  function formatNumber(value, options) {
    return value.toLocaleString(`${language}-u-nu-latn`, options);
  }

  const startOfWeek = moment().locale(momentLocale).startOf('week');

  return {
    formatTime,
    formatDate,
    formatDay,
    formatDayAndTime,
    formatListTime,
    formatShortDuration,
    formatNumber,
    formatFullDay: (time) => formatMoment(time, t('dateFormats.fullDay')),
    formatMonth: (time) => capitalizeText(formatMoment(time, t('dateFormats.monthYear'))),
    formatWeekday: (day) => capitalizeText(formatMoment(moment().day(day), 'dddd')),
    // 0 is Sunday. `weekdayNames` start with this day.
    firstWeekday: startOfWeek.day(),
    weekdayNames: Array.from({ length: WEEKDAY_RANGE_DAYS }, (_, index) =>
      startOfWeek.clone().weekday(index).format('ddd'),
    ),
  };
}
