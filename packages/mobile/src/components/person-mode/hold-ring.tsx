import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { COLORS } from '../../theme';
import { Icon } from '../icon';

const SIZE = 68;
const RADIUS = 44;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface HoldRingProps {
  isFilling: boolean;
  durationMs: number;
}

/** It also fills with reduced motion, because it is the only sign of the hold's progress. */
export function HoldRing({ isFilling, durationMs }: HoldRingProps): ReactNode {
  const [ratio, setRatio] = useState(0);

  useEffect(() => {
    if (!isFilling) return;
    const startTime = performance.now();
    let frameId = requestAnimationFrame(function updateRatio() {
      setRatio(Math.min(1, (performance.now() - startTime) / durationMs));
      frameId = requestAnimationFrame(updateRatio);
    });
    return () => {
      cancelAnimationFrame(frameId);
      setRatio(0);
    };
  }, [isFilling, durationMs]);

  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: SIZE, height: SIZE, pointerEvents: 'none' }}
    >
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox="-50 -50 100 100"
        fill="none"
        style={StyleSheet.absoluteFill}
      >
        <Circle r={RADIUS} stroke={COLORS.control} strokeWidth={3} />
        <Circle
          r={RADIUS}
          stroke={COLORS.primary}
          strokeWidth={12}
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeDashoffset={CIRCUMFERENCE * (1 - ratio)}
          transform="rotate(-90)"
        />
      </Svg>
      <Icon name="power" size={28} />
    </View>
  );
}
