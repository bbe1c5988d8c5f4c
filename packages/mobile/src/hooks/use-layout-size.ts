import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

interface LayoutSize {
  /** Null until the first layout. */
  size: Size | null;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState<Size | null>(null);
  return { size, onLayout: (event) => setSize(event.nativeEvent.layout) };
}
