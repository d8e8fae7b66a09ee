import { useMemo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { PRINT_COLORS } from '../ui/theme.ts';
import { createQrPath } from './qr-path.ts';

/** In pixels on Android. iOS multiplies it by the screen's scale. */
const EXPORTED_IMAGE_SIZE = 900;

interface QrCodeProps {
  url: string;
  testID?: string;
  /** For `exportPngBase64`. */
  svgRef?: Ref<Svg>;
}

/** A square QR code as wide as its parent. */
export function QrCode({ url, testID, svgRef }: QrCodeProps): ReactNode {
  const { moduleCount, pathData } = useMemo(() => createQrPath(url), [url]);
  return (
    <View
      accessible
      role="img"
      aria-label="QR code of the link"
      testID={testID}
      style={styles.code}
    >
      <Svg ref={svgRef} width="100%" height="100%" viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Rect width={moduleCount} height={moduleCount} fill={PRINT_COLORS.paper} />
        <Path d={pathData} fill={PRINT_COLORS.ink} />
      </Svg>
    </View>
  );
}

export function exportPngBase64(svg: Svg): Promise<string> {
  return new Promise((resolve) => {
    svg.toDataURL(resolve, { width: EXPORTED_IMAGE_SIZE, height: EXPORTED_IMAGE_SIZE });
  });
}

const styles = StyleSheet.create({ code: { width: '100%', aspectRatio: 1 } });
