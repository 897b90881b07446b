import {useIsFocused} from '@react-navigation/native';
import React, {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Headline} from '../components/controls';
import {CameraOffIcon, KeyboardIcon} from '../components/icons';
import {Page, StackFrame, useStackNavigation} from '../components/layout';
import {Viewfinder} from '../components/pairing';
import {useCameraStore, useServices} from '../stores';

export const ScannerScreen: React.FC = () => {
  const {t} = useTranslation();
  const {links} = useServices();
  const isFocused = useIsFocused();
  const {goBack} = useStackNavigation();
  const {access, requestAccess, reportFailure} = useCameraStore(state => state);
  const problem = access === 'denied' ? 'cameraDenied' : 'cameraUnavailable';

  useEffect(() => {
    requestAccess();
  }, [requestAccess]);

  const waysOut = (
    <>
      {access === 'denied' && (
        <Button
          kind="primary"
          label={t('actions.openSettings')}
          onPress={links.openSettings}
        />
      )}
      <Button
        icon={KeyboardIcon}
        label={t('scanner.typeInstead')}
        onPress={goBack}
      />
    </>
  );

  return (
    <StackFrame title={t('scanner.title')}>
      {access === 'granted' && isFocused && (
        <Viewfinder onClose={goBack} onError={reportFailure} />
      )}
      {(access === 'denied' || access === 'unavailable') && (
        <Page actions={waysOut}>
          <Headline
            icon={CameraOffIcon}
            title={t(`problems.${problem}.title`)}
            hint={t(`problems.${problem}.hint`)}
          />
        </Page>
      )}
    </StackFrame>
  );
};
