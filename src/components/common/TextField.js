import { useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { colors, radius, size, space, tones, type } from '../../styles/theme.js';
import { Field } from './Field.js';
import { View } from './primitives';
import { Text } from './Text.js';
import { useTyping } from './useTyping.js';

const IS_WEB = Platform.OS === 'web';

const KINDS = {
  amount: { inputMode: 'decimal', prefix: '₹', selectTextOnFocus: true },
  number: { inputMode: 'decimal', selectTextOnFocus: true },
  phone: { inputMode: 'tel' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
};

export const boxStyle = ({ focused, invalid }) => [
  styles.box,
  focused && (invalid ? styles.focusedInvalid : styles.focused),
  invalid && styles.invalid,
];

// The box alone, with `left` and `right` inside it. A `dense` one fits a table's cell.
export function InputBox({ label, invalid, dense, left, right, onChange, style, ...props }) {
  const [focused, setFocused] = useState(false);
  const typing = useTyping({ ...props, onChange });
  return (
    <View style={[...boxStyle({ focused, invalid }), dense && styles.denseBox, style]}>
      {left}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        autoComplete="off"
        maxFontSizeMultiplier={1.5}
        placeholderTextColor={colors.muted}
        submitBehavior={props.multiline ? 'newline' : 'submit'}
        blurOnSubmit={false}
        {...props}
        {...typing}
        selectTextOnFocus={props.selectTextOnFocus && !IS_WEB}
        onFocus={(event) => {
          setFocused(true);
          // react-native-web selects a moment later, by when a quick first digit is there to be overwritten.
          if (props.selectTextOnFocus && IS_WEB) event.target.select();
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          props.onBlur?.(event);
        }}
        style={[styles.input, dense && styles.denseInput, props.multiline && styles.multiline]}
      />
      {right}
    </View>
  );
}

// `kind` picks the keypad: amount, number, phone or code. `onChange` gets the text.
export function TextField({ label, error, hint, grow, kind, suffix, ...props }) {
  const { prefix, ...keypad } = KINDS[kind] ?? {};
  return (
    <Field label={label} error={error} hint={hint} grow={grow}>
      <InputBox
        label={label}
        invalid={Boolean(error)}
        left={prefix && <Text tone="muted">{prefix}</Text>}
        right={
          suffix && (
            <Text tone="muted" style={styles.suffix}>
              {suffix}
            </Text>
          )
        }
        {...keypad}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: tones.primary.main, boxShadow: `0 0 0 1px ${tones.primary.main}` },
  focusedInvalid: { boxShadow: `0 0 0 1px ${tones.danger.solid}` },
  invalid: { borderColor: tones.danger.solid },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.sm,
    paddingLeft: 0,
    paddingRight: space.sm,
    fontSize: type.body.fontSize,
    color: colors.text,
    textOverflow: 'ellipsis',
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  denseBox: { minHeight: 0, paddingLeft: space.xs, borderRadius: space.xs },
  denseInput: { paddingVertical: 0, fontSize: type.caption.fontSize, textAlign: 'right' },
  multiline: { minHeight: 72, textAlignVertical: 'top' },
  suffix: { paddingRight: space.md },
});
