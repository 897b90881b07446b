import dayjs from 'dayjs';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {Busy, Headline, ProblemBanner} from '../components/controls';
import {HistoryList} from '../components/history';
import {HistoryIcon} from '../components/icons';
import {Page, useNow} from '../components/layout';
import {useHistoryStore} from '../stores';

export const HistoryScreen: React.FC = () => {
  const {t} = useTranslation();
  const {status, records, load} = useHistoryStore(state => state);
  const today = dayjs(useNow(60_000));

  if (status === 'ready' && records.length > 0) {
    // A new time zone moves every date and time, so the list starts afresh.
    return (
      <HistoryList key={today.utcOffset()} records={records} today={today} />
    );
  }
  return (
    <Page centered>
      {status === 'loading' && <Busy label={t('history.loading')} />}
      {status === 'unreadable' && (
        <ProblemBanner
          problem="historyUnreadable"
          action={{label: t('actions.retry'), onPress: load}}
        />
      )}
      {status === 'ready' && (
        <Headline
          icon={HistoryIcon}
          title={t('history.empty')}
          hint={t('history.emptyHint')}
        />
      )}
    </Page>
  );
};
