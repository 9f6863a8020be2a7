import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

// Long enough for a tapped field to report its focus, and for a closing sheet to release it.
const FOCUS_DELAY_MS = 80;

interface ScannerInputProps {
  /** False while a field of the screen has the focus or a sheet is open. */
  isActive: boolean;
  onCode: (code: string) => void;
}

/** The hidden field into which a handheld scanner types a code, ending with Enter. */
export function ScannerInput({ isActive, onCode }: ScannerInputProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [hasFocus, setHasFocus] = useState(false);
  const [text, setText] = useState('');
  const needsFocus = useIsFocused() && isActive;

  useEffect(() => {
    if (!needsFocus) inputRef.current?.blur();
    if (!needsFocus || hasFocus) return undefined;
    const timer = setInterval(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearInterval(timer);
  }, [needsFocus, hasFocus]);

  return (
    <TextInput
      ref={inputRef}
      aria-label={t('scanner.handheld')}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      blurOnSubmit={false}
      autoCapitalize="none"
      autoCorrect={false}
      caretHidden
      style={styles.hidden}
      value={text}
      onChangeText={setText}
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
      onSubmitEditing={({ nativeEvent }) => {
        // A scanner types faster than `text` follows, so the code comes from the event.
        const code = nativeEvent.text.trim();
        setText('');
        if (code) onCode(code);
      }}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
