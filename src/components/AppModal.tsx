import {
  createContext,
  type JSXElementConstructor,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, type ModalProps, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useAppTheme } from '../context/AppThemeContext';

// iOS refuses to present a modal while another is being dismissed, as when a menu opens a sheet.
const IOS_PRESENTATION_DELAY_MS = 60;

const IsInModalContext = createContext(false);

export interface ModalComponentProps extends ModalProps {
  onRequestClose: () => void;
}

/** The component that presents a modal. An entry point can provide another one. */
export const ModalComponentContext =
  createContext<JSXElementConstructor<ModalComponentProps>>(Modal);

interface AppModalProps {
  label: string;
  /** Called for Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Covers the screen while it is mounted. Render a modal that opens above another inside it. */
export function AppModal({ label, onRequestClose, children }: AppModalProps): ReactNode {
  const { direction } = useAppTheme();
  const isNested = useContext(IsInModalContext);
  const ModalComponent = useContext(ModalComponentContext);
  const [isPresented, setIsPresented] = useState(Platform.OS !== 'ios');

  useEffect(() => {
    // KeyboardAvoidingView does not learn of a keyboard that was up before it mounted.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    const timer = setTimeout(() => setIsPresented(true), IOS_PRESENTATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const content = (
    <IsInModalContext value>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1, direction }}>
            {children}
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </IsInModalContext>
  );

  // When two native modals unmount together, iOS dismisses only the upper one, and the lower one
  // then blocks every touch (facebook/react-native#23463).
  if (isNested && Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;

  return (
    <ModalComponent
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isPresented}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}
    >
      {content}
    </ModalComponent>
  );
}
