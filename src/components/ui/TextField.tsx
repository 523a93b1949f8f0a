import { type ComponentType, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';
import { CORNER, GAP, TARGET, TEXT_STYLES, usePalette, useTone } from '@/theme';

import { AppText } from './AppText';
import { useSurface } from './useSurface';

const MAX_FONT_SCALE = 2;

interface Props extends TextInputProps {
  label: string;
  isInvalid?: boolean;
  /** A field inside a sheet needs the sheet library's input, which moves it above the keyboard. */
  inputComponent?: ComponentType<TextInputProps>;
}

export function TextField({ label, isInvalid, inputComponent, style, ...rest }: Props) {
  const Input = inputComponent ?? TextInput;
  const palette = usePalette();
  const surface = useSurface();
  const outlineColor = useTone(isInvalid ? 'warning' : 'accent');
  const fontSize = TEXT_STYLES.action.fontSize * Math.min(useFontScale(), MAX_FONT_SCALE);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, rest.multiline && styles.growing]}>
      <AppText variant="caps" tone="soft" aria-hidden>
        {label}
      </AppText>
      <Input
        {...rest}
        aria-label={label}
        allowFontScaling={false}
        disableFullscreenUI
        placeholderTextColor={palette.faint}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          surface,
          { color: palette.text, fontSize },
          (isFocused || isInvalid) && { borderColor: outlineColor },
          rest.multiline && [styles.growing, styles.multiline],
          style,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: GAP.small },
  growing: { flexGrow: 1 },
  input: {
    minHeight: TARGET,
    paddingHorizontal: GAP.large,
    paddingVertical: GAP.medium,
    borderRadius: CORNER.medium,
    fontFamily: TEXT_STYLES.body.fontFamily,
  },
  multiline: { minHeight: 2 * TARGET, textAlignVertical: 'top' },
});
