import React, {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform, StyleSheet, TextInput, View} from 'react-native';
import {CODE_LENGTH, findCodeProblem, readCodeInput} from '../../pairing';
import {
  selectIsOffline,
  useConnectionStore,
  useSessionStore,
} from '../../stores';
import {sizes, spacing} from '../../theme';
import {AppText, Button} from '../controls';
import {CodeCells} from './CodeCells';
import {RequestStatus} from './RequestStatus';

const PLAINLY_TYPED = /^[A-Za-z0-9]{0,4}$/;

export const CodeField: React.FC = () => {
  const {t} = useTranslation();
  const isOffline = useConnectionStore(selectIsOffline);
  const isRequesting = useSessionStore(state => state.isRequesting);
  const hasProblem = useSessionStore(state => state.problem !== null);
  const peerId = useSessionStore(state => state.peer?.peerDeviceId);
  const pairByCode = useSessionStore(state => state.pairByCode);
  const dismissProblem = useSessionStore(state => state.dismissProblem);
  const [text, setText] = useState('');
  const [isFocused, setFocused] = useState(false);

  const input = readCodeInput(text);
  const code = input.code.slice(0, CODE_LENGTH);
  const showsHint =
    findCodeProblem(code) === 'confusableCharacter' && !hasProblem;

  useEffect(() => {
    if (peerId) {
      setText('');
      Keyboard.dismiss();
    }
  }, [peerId]);

  function submit() {
    Keyboard.dismiss();
    // A pasted invite also names its device, so it goes in whole.
    pairByCode(input.deviceId ? text : code);
  }

  return (
    <View style={styles.field}>
      <RequestStatus />
      <AppText
        variant="caption"
        color={showsHint ? 'bad' : 'secondaryText'}
        aria-live="polite">
        {showsHint
          ? t('problems.confusableCharacter.title')
          : t('pairing.enterCode')}
      </AppText>
      <View style={styles.row}>
        <View style={styles.cells}>
          <CodeCells code={code} hasCursor={isFocused} />
          <TextInput
            aria-label={t('pairing.enterCode')}
            // Upper-casing the native text makes some Android keyboards repeat
            // letters, so it is left as typed and the cells draw the code.
            value={PLAINLY_TYPED.test(text) ? text : code}
            onChangeText={typed => {
              setText(typed);
              dismissProblem();
            }}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            onSubmitEditing={submit}
            editable={!isOffline}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            caretHidden
            disableFullscreenUI
            keyboardType={
              Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'
            }
            returnKeyType="go"
            style={styles.input}
          />
        </View>
        <Button
          kind={findCodeProblem(code) ? 'secondary' : 'primary'}
          label={t('pairing.pair')}
          onPress={submit}
          disabled={isOffline || isRequesting}
          style={styles.button}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  cells: {flex: 5},
  // iOS sends no touches to a view that is fully transparent.
  input: {...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent'},
  button: {flex: 2, paddingHorizontal: spacing.xs},
});
