import React, {useState} from 'react';
import {
  TextInput,
  type TextInputProps,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  radii,
  sizes,
  spacing,
  themedStyles,
  typography,
  useColors,
} from '../../theme';
import {countCodePoints} from '../../utils';
import {AppText} from './AppText';

interface TextFieldProps
  extends Omit<TextInputProps, 'value' | 'defaultValue' | 'maxLength'> {
  label: string;
  text: string;
  limit: number;
}

const UncontrolledInput: React.FC<TextInputProps> = props => {
  const [firstText] = useState(props.defaultValue);
  return <TextInput {...props} defaultValue={firstText} />;
};

/**
 * A field with a counter. It never rewrites or cuts what is typed, because
 * either breaks Zhuyin composition; the caller validates instead.
 */
export const TextField: React.FC<TextFieldProps> = ({
  label,
  text,
  limit,
  ...input
}) => {
  const styles = useStyles();
  const colors = useColors();
  const {fontScale} = useWindowDimensions();
  const length = countCodePoints(text);
  const isOver = length > limit;

  return (
    <View style={[styles.field, input.multiline && styles.tall]}>
      <UncontrolledInput
        // A new colour or size makes the native field go back to its first text.
        key={`${colors.text} ${fontScale}`}
        {...input}
        aria-label={label}
        defaultValue={text}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.brand}
        style={[
          styles.input,
          input.multiline && [styles.tall, styles.multiline],
          isOver && styles.over,
        ]}
      />
      <AppText
        variant="caption"
        color={isOver ? 'bad' : 'secondaryText'}
        style={styles.counter}>
        {length.toLocaleString('zh-TW')} / {limit.toLocaleString('zh-TW')}
      </AppText>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  field: {gap: spacing.xs},
  tall: {flex: 1},
  input: {
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.brand,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: {textAlignVertical: 'top'},
  over: {borderColor: colors.bad},
  counter: {textAlign: 'right', flexShrink: 0},
}));
