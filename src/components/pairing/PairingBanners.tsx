import React from 'react';
import {useCodeStore, useConnectionStore} from '../../stores';
import {ProblemBanner} from '../controls';

export const ConnectionBanner: React.FC = () => {
  const status = useConnectionStore(state => state.status);
  if (status === 'online' || status === 'connecting') {
    return null;
  }
  return <ProblemBanner problem={status} tone="warning" />;
};

export const OutdatedInviteBanner: React.FC = () => {
  const isOutdated = useCodeStore(state => state.invite === 'outdated');
  const forgetInvite = useCodeStore(state => state.forgetInvite);
  return (
    isOutdated && (
      <ProblemBanner
        problem="inviteOutdated"
        tone="warning"
        onClose={forgetInvite}
      />
    )
  );
};
