import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles, useAppTheme } from '../context/AppThemeContext';
import { markRightToLeft } from '../locales/bidi';
import { buildTextStyle, CONTROL_HEIGHT, radius, spacing } from '../theme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Touchable } from './Touchable';

export interface FieldFrameProps {
  label: string;
  hidesLabel?: boolean;
  hint?: string;
  error?: string;
  /** Takes an equal share of a `Row`. */
  fills?: boolean;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame(props: FieldFrameProps & { children: ReactNode }): ReactNode {
  const { label, hidesLabel, hint, error, fills, children } = props;
  return (
    <Stack fills={fills} style={useStyles().frame}>
      {!hidesLabel && <AppText preset="control">{label}</AppText>}
      {children}
      {error || hint ? (
        <AppText
          preset="caption"
          color={error ? 'danger' : 'textSecondary'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </AppText>
      ) : null}
    </Stack>
  );
}

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** A currency before the text. */
  prefix?: string;
  /** A unit after the text, such as m or %. */
  suffix?: string;
  /** A plain `IconButton` at the field's end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hidesLabel, hint, error, fills, icon, prefix, suffix, trailing, ...inputProps } =
    props;
  const { colors, scheme } = useAppTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hidesLabel={hidesLabel} hint={hint} error={error} fills={fills}>
      <Row
        style={[
          styles.box,
          Boolean(trailing) && styles.withTrailing,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        {prefix ? <AppText color="textSecondary">{prefix}</AppText> : null}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.brandText}
          keyboardAppearance={scheme}
          {...inputProps}
          placeholder={inputProps.placeholder && markRightToLeft(inputProps.placeholder)}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix ? <AppText color="textSecondary">{suffix}</AppText> : null}
        {trailing}
      </Row>
    </FieldFrame>
  );
}

interface PickerFieldProps extends FieldFrameProps {
  text?: string;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  text,
  placeholder,
  icon,
  onPress,
  ...frame
}: PickerFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <FieldFrame {...frame}>
      <Touchable
        label={[frame.label, text].filter(Boolean).join(', ')}
        onPress={onPress}
        style={[styles.box, Boolean(frame.error) && styles.invalid]}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <AppText
          color={text ? 'textPrimary' : 'textSecondary'}
          numberOfLines={1}
          style={styles.pickerText}
        >
          {text ?? placeholder}
        </AppText>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, language, direction }) => ({
  frame: { gap: 6 },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 14,
    paddingEnd: 14,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  withTrailing: { paddingEnd: spacing.xs },
  focused: { borderColor: colors.brand, boxShadow: `inset 0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: buildTextStyle('body', language).fontFamily,
    fontSize: buildTextStyle('body', language).fontSize,
    color: colors.textPrimary,
    // Unlike Text, TextInput does not mirror its alignment.
    textAlign: direction === 'rtl' ? 'right' : 'left',
  },
  multiline: { minHeight: 88, paddingVertical: 14, textAlignVertical: 'top' },
  pickerText: { flex: 1 },
}));
