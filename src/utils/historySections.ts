import dayjs from 'dayjs';

export interface DaySection<T> {
  /** The local calendar date, as YYYY-MM-DD. */
  day: string;
  data: T[];
}

/** Groups records that are sorted newest first by their local date. */
export function groupByDay<T extends {startedAt: string}>(
  records: readonly T[],
): DaySection<T>[] {
  const sections: DaySection<T>[] = [];
  let data: T[] = [];
  let dayStart = Infinity;
  for (const record of records) {
    if (Date.parse(record.startedAt) < dayStart) {
      const day = dayjs(record.startedAt).startOf('day');
      dayStart = day.valueOf();
      data = [];
      sections.push({day: day.format('YYYY-MM-DD'), data});
    }
    data.push(record);
  }
  return sections;
}
