/** The browser preview's entry. A wide window shows the panel, which loads this page in a frame. */
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { App } from '../../App';
import { ModalComponentContext } from '../../src/components/AppModal';
import { TextComponentContext } from '../../src/components/AppText';
import { DialogModal } from './DialogModal';
import { FittingText } from './FittingText';
import { Workbench } from './panel/Workbench';
import { PreviewPhone } from './PreviewPhone';
import { installPhoneScrollOffsets } from './scrollOffsets';

const wideWindowQuery = matchMedia('(min-width: 900px)');
const root = createRoot(document.getElementById('root')!);

/** react-native-web takes the layout direction from `dir`, where a phone takes it from a style. */
function PhoneScreen({ phone }: { phone: PreviewPhone }): ReactNode {
  const { i18n } = useTranslation();
  document.body.dir = i18n.dir();
  return (
    <View style={{ flex: 1 }} {...{ dir: i18n.dir() }}>
      <TextComponentContext value={FittingText}>
        <ModalComponentContext value={DialogModal}>
          <App {...phone.dependencies} />
        </ModalComponentContext>
      </TextComponentContext>
    </View>
  );
}

wideWindowQuery.addEventListener('change', () => location.reload());

if (wideWindowQuery.matches) {
  root.render(<Workbench />);
} else {
  installPhoneScrollOffsets();
  const phone = new PreviewPhone();
  window.phone = phone;
  window.devices = phone.devices;
  // A phone has its fonts from the start. A receipt's raster is measured as soon as it is drawn.
  document.fonts.forEach(font => void font.load().catch(() => undefined));
  root.render(<PhoneScreen phone={phone} />);
}
