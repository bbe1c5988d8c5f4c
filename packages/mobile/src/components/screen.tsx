import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { ScreenTitle } from './screen-title';

interface ScreenProps extends ScreenFrameProps {
  title?: string;
  subtitle?: string;
}

/** A scrolling page. Its children are inset by the gutter and evenly spaced. */
export function Screen({ title, subtitle, children, onBack, footer }: ScreenProps): ReactNode {
  return (
    <ScreenFrame onBack={onBack} footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        contentContainerClassName={`grow gap-6 px-gutter pb-6 ${onBack ? 'pt-2' : 'pt-5'}`}
      >
        {title ? <ScreenTitle title={title} subtitle={subtitle} /> : null}
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
