import {useEffect, useRef, type ReactElement} from 'react';
import type {Size} from './viewport';

interface CanvasLayerProps {
  size: Size;
  /** Called, on a cleared canvas in points, whenever its identity changes. */
  draw: (context: CanvasRenderingContext2D) => void;
}

export function CanvasLayer({
  size: {width, height},
  draw,
}: CanvasLayerProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const pixelRatio = window.devicePixelRatio;

  useEffect(() => {
    const frameId = requestAnimationFrame(() => {
      const context = canvasRef.current?.getContext('2d');
      if (context) {
        context.reset();
        context.scale(pixelRatio, pixelRatio);
        context.lineCap = 'round';
        context.lineJoin = 'round';
        draw(context);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [draw, pixelRatio, width, height]);

  return (
    <canvas
      ref={canvasRef}
      width={width * pixelRatio}
      height={height * pixelRatio}
      style={{position: 'absolute', width, height}}
    />
  );
}
