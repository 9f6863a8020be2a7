import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { type Barcode, buildModuleGrid, buildSvgPath } from '../domain/barcodes';
import { buildLogoUri, type LogoImage, type Receipt, type ReceiptBlock } from '../domain/receipt';
import { i18n } from '../locales/i18n';
import { spacing, type TextPreset } from '../theme';
import { AppText, type AppTextProps } from './AppText';
import { Row, Stack } from './Layout';

// Paper is white in both themes: a logo is made for it, and a scanner needs dark on light.
export const PAPER_COLOR = '#FFFFFF';
const INK_COLOR = '#000000';
const LOGO_PIXELS_PER_POINT = 2.4;
const PRESETS = { title: 'title', heading: 'rowTitle', text: 'caption' } as const;
const BARCODE_SIZES = { qr: { width: 116, height: 116 }, code128: { width: 220, height: 48 } };

interface ReceiptBlocksProps {
  receipt: Receipt;
  logo?: LogoImage;
  /** False for the printer, which the phone's text size must not affect. */
  allowFontScaling?: boolean;
}

/** A receipt's blocks in ink on paper, in the receipt's language and direction. */
export function ReceiptBlocks({ receipt, logo, allowFontScaling }: ReceiptBlocksProps): ReactNode {
  function renderText(
    text: string,
    preset: TextPreset,
    align: AppTextProps['align'],
    color = INK_COLOR,
  ): ReactNode {
    return (
      <AppText
        preset={preset}
        align={align}
        language={receipt.language}
        allowFontScaling={allowFontScaling}
        // An English receipt can name items in Urdu, whose joins letter spacing would break.
        style={{ color, letterSpacing: 0 }}
      >
        {text}
      </AppText>
    );
  }

  function renderBlock(block: ReceiptBlock): ReactNode {
    switch (block.kind) {
      case 'logo':
        return logo && <LogoPicture logo={logo} />;
      case 'qr':
      case 'code128':
        return <BarcodePicture barcode={block} />;
      case 'divider':
        return (
          <Svg width="100%" height={11}>
            <Line
              x2="100%"
              y1={5.5}
              y2={5.5}
              stroke={INK_COLOR}
              strokeOpacity={0.6}
              strokeDasharray="3 3"
            />
          </Svg>
        );
      case 'stamp':
        return (
          <View style={styles.stamp}>
            {renderText(block.text, 'rowTitle', 'center', PAPER_COLOR)}
          </View>
        );
      case 'row': {
        const preset = block.isBold ? 'rowTitle' : 'caption';
        return (
          <>
            <Row align="flex-start">
              <Stack fills>{renderText(block.label, preset, 'start')}</Stack>
              <View style={styles.value}>{renderText(block.value, preset, 'end')}</View>
            </Row>
            {block.detail ? (
              <Row gap="sm">
                <View />
                {renderText(block.detail, 'caption', 'start')}
              </Row>
            ) : null}
          </>
        );
      }
      default:
        return renderText(block.text, PRESETS[block.kind], 'center');
    }
  }

  return (
    <View style={{ direction: i18n.dir(receipt.language), backgroundColor: PAPER_COLOR }}>
      {receipt.blocks.map((block, index) => (
        <View key={index} style={styles.block}>
          {renderBlock(block)}
        </View>
      ))}
    </View>
  );
}

function LogoPicture({ logo }: { logo: LogoImage }): ReactNode {
  const size = {
    width: logo.width / LOGO_PIXELS_PER_POINT,
    height: logo.height / LOGO_PIXELS_PER_POINT,
  };
  return <Image aria-hidden source={{ uri: buildLogoUri(logo) }} style={[styles.picture, size]} />;
}

function BarcodePicture({ barcode }: { barcode: Barcode }): ReactNode {
  const grid = buildModuleGrid(barcode);
  return (
    <View style={styles.picture}>
      <Svg
        {...BARCODE_SIZES[barcode.kind]}
        viewBox={`0 0 ${grid.columnCount} ${grid.rows.length}`}
        preserveAspectRatio="none"
      >
        <Path d={buildSvgPath(grid)} fill={INK_COLOR} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: 2 },
  picture: { alignSelf: 'center', marginVertical: 2 },
  stamp: { padding: spacing.xs, backgroundColor: INK_COLOR },
  value: { maxWidth: '65%' },
});
