import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useProfileStore} from '../../stores';
import {MAX_NAME_LENGTH, type NameProblem} from '../../utils';
import {ButtonPair, ProblemBanner, TextField} from '../controls';
import {Sheet} from '../layout';

export const RenameSheet: React.FC<{onClose(): void}> = ({onClose}) => {
  const {t} = useTranslation();
  const savedName = useProfileStore(state => state.profile.displayName);
  const rename = useProfileStore(state => state.rename);
  const [name, setName] = useState(savedName);
  const [problem, setProblem] = useState<NameProblem | null>(null);

  function save() {
    const found = rename(name);
    setProblem(found);
    if (!found) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('settings.name')}
      hasTextField
      // Once something is typed, only the two buttons close the sheet.
      onClose={name === savedName ? onClose : undefined}
      actions={
        <ButtonPair
          left={{label: t('actions.cancel'), onPress: onClose}}
          right={{label: t('actions.save'), onPress: save}}
        />
      }>
      <TextField
        label={t('settings.name')}
        text={name}
        limit={MAX_NAME_LENGTH}
        onChangeText={typed => {
          setName(typed);
          setProblem(null);
        }}
        onSubmitEditing={save}
        returnKeyType="done"
        autoFocus
      />
      {problem && <ProblemBanner problem={problem} />}
    </Sheet>
  );
};
