import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, ProblemBanner, TextField} from '../components/controls';
import {SendIcon} from '../components/icons';
import {
  pageColumn,
  StackFrame,
  useIsSideways,
  useStackNavigation,
} from '../components/layout';
import {type TextProblem, useDraftStore} from '../stores';
import {spacing} from '../theme';
import {MAX_TEXT_LENGTH} from '../transfer';

export const ComposeTextScreen: React.FC = () => {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  // Sideways, the keyboard leaves no room for a button under the field.
  const isSideways = useIsSideways();
  const {text, setText, pickText} = useDraftStore(state => state);
  const [problem, setProblem] = useState<TextProblem | null>(null);

  function submit() {
    const found = pickText();
    setProblem(found);
    if (!found) {
      navigation.goBack();
    }
  }

  return (
    <StackFrame title={t('pick.text')}>
      <View
        style={[pageColumn, styles.form, isSideways && styles.sidewaysForm]}>
        <TextField
          label={t('compose.field')}
          placeholder={t('compose.placeholder')}
          text={text}
          limit={MAX_TEXT_LENGTH}
          onChangeText={typed => {
            setText(typed);
            setProblem(null);
          }}
          multiline
          autoFocus
        />
        <View style={[styles.actions, isSideways && styles.sidewaysActions]}>
          {problem && <ProblemBanner problem={problem} />}
          <Button
            kind="primary"
            icon={SendIcon}
            label={t('actions.send')}
            onPress={submit}
          />
        </View>
      </View>
    </StackFrame>
  );
};

const styles = StyleSheet.create({
  form: {flex: 1},
  sidewaysForm: {flexDirection: 'row'},
  actions: {gap: spacing.md},
  sidewaysActions: {
    width: 200,
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
  },
});
