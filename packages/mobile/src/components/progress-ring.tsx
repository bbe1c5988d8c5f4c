import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { COLORS } from '../theme';

const RADIUS = 48;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GROOVE_RADII = [43, 40, 37];

interface ProgressRingProps {
  size: number;
  /** From 0 to 1. */
  ratio: number;
  children: ReactNode;
}

/** A record whose rim fills clockwise around `children`. */
export function ProgressRing({ size, ratio, children }: ProgressRingProps): ReactNode {
  return (
    <View className="items-center justify-center self-center" style={{ width: size, height: size }}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100" fill="none">
          <Circle r={RADIUS} fill={COLORS.card} stroke={COLORS.frame} strokeWidth={3} />
          {GROOVE_RADII.map((radius) => (
            <Circle key={radius} r={radius} stroke={COLORS.frame} strokeWidth={0.4} />
          ))}
          <Circle
            r={RADIUS}
            stroke={COLORS.primary}
            strokeWidth={3}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={CIRCUMFERENCE * (1 - ratio)}
            transform="rotate(-90)"
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
