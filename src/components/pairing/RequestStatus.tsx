import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSessionStore} from '../../stores';
import {Busy, Button, ProblemBanner} from '../controls';
import {LocalNetworkBanner} from './LocalNetworkBanner';

/** How the latest pairing request stands, whichever way it was made. */
export const RequestStatus: React.FC = () => {
  const {t} = useTranslation();
  const {
    isRequesting,
    problem,
    retryTarget,
    cancelRequest,
    retry,
    dismissProblem,
  } = useSessionStore(state => state);

  if (isRequesting) {
    return (
      <View style={styles.requesting}>
        <Busy label={t('pairing.requesting')} />
        <Button
          kind="plain"
          label={t('actions.cancel')}
          onPress={cancelRequest}
        />
      </View>
    );
  }
  if (problem === 'localNetworkDenied') {
    return <LocalNetworkBanner onClose={dismissProblem} />;
  }
  return (
    problem && (
      <ProblemBanner
        problem={problem}
        action={
          retryTarget ? {label: t('actions.retry'), onPress: retry} : undefined
        }
        onClose={dismissProblem}
      />
    )
  );
};

const styles = StyleSheet.create({
  requesting: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
