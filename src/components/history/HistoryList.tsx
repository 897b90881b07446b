import dayjs, {type Dayjs} from 'dayjs';
import type {TFunction} from 'i18next';
import React, {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import type {TransferRecord} from '../../transfer';
import {groupByDay} from '../../utils';
import {Card, Divider, Section} from '../controls';
import {pageColumn} from '../layout';
import {HistoryRow} from './HistoryRow';

export const HistoryList: React.FC<{
  records: TransferRecord[];
  today: Dayjs;
}> = ({records, today}) => {
  const {t} = useTranslation();
  const sections = useMemo(() => groupByDay(records), [records]);

  return (
    <SectionList
      sections={sections}
      keyExtractor={record => record.id}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[pageColumn, styles.list]}
      renderSectionHeader={({section}) => (
        <Section title={describeDay(dayjs(section.day), today, t)} />
      )}
      renderSectionFooter={() => <View style={styles.sectionGap} />}
      // Rows are drawn one by one, so each is its own slice of the day's card.
      renderItem={({item, index, section}) => (
        <Card
          style={[
            index > 0 && styles.openTop,
            index < section.data.length - 1 && styles.openBottom,
          ]}>
          {index > 0 && <Divider />}
          <HistoryRow record={item} />
        </Card>
      )}
    />
  );
};

function describeDay(day: Dayjs, today: Dayjs, t: TFunction): string {
  if (day.isSame(today, 'day')) {
    return t('history.today');
  }
  if (day.isSame(today.subtract(1, 'day'), 'day')) {
    return t('history.yesterday');
  }
  return day.format(
    day.isSame(today, 'year')
      ? t('history.dateThisYear')
      : t('history.dateWithYear'),
  );
}

const styles = StyleSheet.create({
  list: {gap: 0},
  sectionGap: {height: spacing.md},
  openTop: {borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0},
  openBottom: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
