import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SIZES } from '../theme';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { ScreenTitle } from './screen-title';

type ListScreenProps<Item> = Omit<ScreenFrameProps, 'children'> &
  Omit<FlashListProps<Item>, 'ListHeaderComponent'> & {
    title: string;
    subtitle?: string;
    /** Shown between the title and the first item. */
    header?: ReactNode;
    ref?: Ref<FlashListRef<Item>>;
  };

const CONTENT_STYLE = { paddingHorizontal: SIZES.gutter, paddingBottom: SIZES.gutter };

/** A virtualised page. The title scrolls with the items, which leaves them room at large sizes. */
export function ListScreen<Item>({
  title,
  subtitle,
  header,
  onBack,
  footer,
  renderItem,
  ...listProps
}: ListScreenProps<Item>): ReactNode {
  // FlashList narrows its cells one render after the window, too late for text that measures itself.
  const itemStyle = { maxWidth: useWindowDimensions().width - 2 * SIZES.gutter };
  return (
    <ScreenFrame onBack={onBack} footer={footer}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className={`gap-4 pb-3 ${onBack ? 'pt-2' : 'pt-5'}`}>
            <ScreenTitle title={title} subtitle={subtitle} />
            {header}
          </View>
        }
        renderItem={(info) => <View style={itemStyle}>{renderItem?.(info)}</View>}
        {...listProps}
      />
    </ScreenFrame>
  );
}
