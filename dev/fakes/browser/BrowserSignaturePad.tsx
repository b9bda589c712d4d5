import {useImperativeHandle, useRef, type PointerEvent, type ReactElement} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';
import type {SignaturePadProps} from '../../../src/platform';

const PIXEL_RATIO = 2;
const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  touchAction: 'none',
} as const;

export function BrowserSignaturePad({
  ref,
  accessibilityLabel,
  onStrokeEnd,
  style,
}: SignaturePadProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const isDrawing = useRef(false);
  const isEmpty = useRef(true);
  const getContext = () => canvasRef.current!.getContext('2d')!;

  function clear() {
    const context = getContext();
    context.fillStyle = 'white';
    context.fillRect(0, 0, context.canvas.width, context.canvas.height);
    isEmpty.current = true;
  }

  function resizeCanvas({nativeEvent: {layout}}: LayoutChangeEvent) {
    const context = getContext();
    context.canvas.width = layout.width * PIXEL_RATIO;
    context.canvas.height = layout.height * PIXEL_RATIO;
    context.scale(PIXEL_RATIO, PIXEL_RATIO);
    Object.assign(context, {lineWidth: 2.5, lineCap: 'round', lineJoin: 'round'});
    clear();
  }

  function startStroke(event: PointerEvent) {
    event.currentTarget.setPointerCapture(event.pointerId);
    isDrawing.current = true;
    getContext().beginPath();
    extendStroke(event);
  }

  function extendStroke({nativeEvent}: PointerEvent) {
    if (isDrawing.current) {
      getContext().lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
      getContext().stroke();
      isEmpty.current = false;
    }
  }

  function endStroke() {
    isDrawing.current = false;
    onStrokeEnd?.();
  }

  useImperativeHandle(ref, () => ({
    clear,
    readPngBase64: async () =>
      isEmpty.current ? null : getContext().canvas.toDataURL().replace(/^.*,/, ''),
  }));

  return (
    <View style={style} onLayout={resizeCanvas}>
      <canvas
        ref={canvasRef}
        role="img"
        aria-label={accessibilityLabel}
        style={CANVAS_STYLE}
        onPointerDown={startStroke}
        onPointerMove={extendStroke}
        onPointerUp={endStroke}
      />
    </View>
  );
}
