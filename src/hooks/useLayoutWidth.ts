import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** The width of the view that receives the handler; 0 until its first layout. */
export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  const handleLayout = useCallback(
    (event: LayoutChangeEvent) => setWidth(event.nativeEvent.layout.width),
    [],
  );
  return [width, handleLayout];
}
