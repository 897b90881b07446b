import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDraftStore} from '../../stores';
import {spacing} from '../../theme';
import {Busy, ProblemBanner} from '../controls';
import {pageColumn} from '../layout';

/** Sits outside the scrolling page, so that a refusal is always in view. */
export const PickStatus: React.FC = () => {
  const {t} = useTranslation();
  const {isPicking, problem, dismissProblem} = useDraftStore(state => state);

  if (isPicking) {
    return <Busy label={t('pick.loading')} />;
  }
  return (
    problem && (
      <View style={[pageColumn, styles.problem]}>
        <ProblemBanner problem={problem} onClose={dismissProblem} />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  problem: {paddingVertical: spacing.sm},
});
