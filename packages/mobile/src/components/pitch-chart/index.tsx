import type { PitchLine } from '@anouta/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useLayoutSize } from '../../hooks/use-layout-size';
import { COLORS } from '../../theme';
import { createPitchPath } from './pitch-path';

const STAFF_LINE_COUNT = 5;

interface PitchChartProps {
  pitchLine: PitchLine;
  height: number;
}

/** Draws a sung tune over the lines of a staff. */
export function PitchChart({ pitchLine, height }: PitchChartProps): ReactNode {
  const { size, onLayout } = useLayoutSize();
  return (
    <View aria-hidden onLayout={onLayout} className="justify-between" style={{ height }}>
      {Array.from({ length: STAFF_LINE_COUNT }, (_, index) => (
        <View key={index} className="h-px bg-frame" />
      ))}
      {size && (
        <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
          <Path
            d={createPitchPath(pitchLine, size)}
            fill="none"
            stroke={COLORS.memory}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
