import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RuledHeading } from './ruled-heading';

interface SectionProps {
  title: string;
  children: ReactNode;
}

/** A ruled heading over its content. With Card children it is a settings group. */
export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <View className="gap-3">
      <RuledHeading title={title} />
      {children}
    </View>
  );
}
