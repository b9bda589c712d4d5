import {useImperativeHandle, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import SignatureCanvas, {type SignatureViewRef} from 'react-native-signature-canvas';
import {useTheme} from '../../theme';
import type {SignaturePadProps} from '../components';

/** Removes the library's frame and buttons, which the screen replaces with its own. */
const CANVAS_ONLY_CSS = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none;
    box-shadow: none;
  }
  .m-signature-pad--footer { display: none; }
`;

export function NativeSignaturePad({
  ref,
  accessibilityLabel,
  onStrokeEnd,
  style,
}: SignaturePadProps): ReactElement {
  const {colors} = useTheme();
  const canvasRef = useRef<SignatureViewRef>(null);
  const hasStroke = useRef(false);
  const pendingReads = useRef<((base64: string | null) => void)[]>([]);

  useImperativeHandle(ref, () => ({
    clear() {
      hasStroke.current = false;
      canvasRef.current?.clearSignature();
    },
    readPngBase64: () =>
      new Promise(resolve => {
        // A web view that is still loading would never answer.
        if (!hasStroke.current) {
          resolve(null);
          return;
        }
        pendingReads.current.push(resolve);
        canvasRef.current?.readSignature();
      }),
  }));

  function resolveReads(base64: string | null) {
    pendingReads.current.splice(0).forEach(resolve => resolve(base64));
  }

  function recordStroke() {
    hasStroke.current = true;
    onStrokeEnd?.();
  }

  return (
    <View accessible accessibilityLabel={accessibilityLabel} style={style}>
      <SignatureCanvas
        ref={canvasRef}
        backgroundColor={colors.paper}
        penColor={colors.ink}
        minWidth={1}
        maxWidth={3}
        webStyle={CANVAS_ONLY_CSS}
        onEnd={recordStroke}
        onOK={dataUrl => resolveReads(dataUrl.slice(dataUrl.indexOf(',') + 1))}
        onEmpty={() => resolveReads(null)}
      />
    </View>
  );
}
