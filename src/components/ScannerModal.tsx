import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../context/AppThemeContext';
import { useDependencies } from '../context/DependenciesContext';
import { useFieldFocus } from '../hooks/useFieldFocus';
import { GUTTER, radius, spacing } from '../theme';
import { AppModal } from './AppModal';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { ScannerInput } from './ScannerInput';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { TextField } from './TextField';

/** A code counts again only after it has been out of view for this long. */
const REPEAT_GAP_MS = 1500;

interface ScannerModalProps {
  onCode: (code: string) => void;
  onClose: () => void;
  /** Stays open for further codes, in place of closing after the first. */
  isContinuous?: boolean;
  /** A sheet that is open above the camera. */
  sheet?: ReactNode;
  /** Shown above the manual entry, such as the result of the last scan. */
  children?: ReactNode;
}

/** The camera scanner, which also takes typed and handheld codes. It is open while it is mounted. */
export function ScannerModal({
  onCode,
  onClose,
  isContinuous = false,
  sheet,
  children,
}: ScannerModalProps): ReactNode {
  const { t } = useTranslation();
  const { camera } = useDependencies();
  const styles = useStyles();
  const [isPermitted, setIsPermitted] = useState<boolean | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [typedCode, setTypedCode] = useState('');
  const manualFocus = useFieldFocus();
  const lastSeenAt = useRef(new Map<string, number>());

  useEffect(() => {
    camera.requestPermission().then(setIsPermitted, () => setIsPermitted(false));
  }, [camera]);

  function deliverCode(code: string): void {
    if (!isContinuous) onClose();
    onCode(code);
  }

  function handleCameraCode(code: string): void {
    const isRepeat = isContinuous
      ? Date.now() - (lastSeenAt.current.get(code) ?? 0) < REPEAT_GAP_MS
      : lastSeenAt.current.size > 0;
    lastSeenAt.current.set(code, Date.now());
    if (!isRepeat) deliverCode(code);
  }

  function submitTypedCode(text: string): void {
    if (text.trim()) deliverCode(text.trim());
    setTypedCode('');
  }

  /** Closes the scanner, since it reads the permission only when it opens. */
  function openSettings(): void {
    onClose();
    void camera.openSettings();
  }

  const manualEntry = (
    <Row gap="sm">
      <TextField
        fills
        hidesLabel
        label={t('scanner.typeCode')}
        placeholder={t('scanner.typeCode')}
        icon="keypad-outline"
        autoCapitalize="none"
        autoCorrect={false}
        value={typedCode}
        onChangeText={setTypedCode}
        onSubmitEditing={event => submitTypedCode(event.nativeEvent.text)}
        {...manualFocus.fieldProps}
      />
      <IconButton
        variant="primary"
        icon="arrow-forward"
        label={t('scanner.useCode')}
        onPress={() => submitTypedCode(typedCode)}
      />
    </Row>
  );

  return (
    <AppModal label={t('scanner.title')} onRequestClose={onClose}>
      <Screen
        title={t('scanner.title')}
        subtitle={isPermitted === false ? undefined : t('scanner.hint')}
        leading={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
        actions={[
          isPermitted === true && {
            icon: isTorchOn ? 'flashlight' : 'flashlight-outline',
            label: t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn'),
            onPress: () => setIsTorchOn(!isTorchOn),
          },
        ]}
        footer={
          <>
            {children}
            {manualEntry}
          </>
        }
      >
        {isPermitted === false ? (
          <ScrollContent>
            <EmptyState
              icon="camera-outline"
              tone="neutral"
              title={t('scanner.denied')}
              message={t('scanner.deniedHint')}
              actions={[
                {
                  label: t('scanner.openSettings'),
                  variant: 'secondary',
                  onPress: openSettings,
                },
              ]}
            />
          </ScrollContent>
        ) : (
          <View style={styles.viewfinder}>
            <View style={StyleSheet.absoluteFill}>
              {isPermitted && <camera.View isTorchOn={isTorchOn} onCode={handleCameraCode} />}
            </View>
            <View style={styles.target} />
          </View>
        )}
        <ScannerInput isActive={!manualFocus.isFocused && !sheet} onCode={deliverCode} />
        {sheet}
      </Screen>
    </AppModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: GUTTER,
    marginBottom: spacing.xl + spacing.md,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: '#020617',
  },
  target: {
    width: '76%',
    height: '42%',
    borderWidth: 3,
    borderColor: colors.cutHighlight,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
}));
