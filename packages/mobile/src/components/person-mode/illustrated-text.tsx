import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTextPages } from '../../hooks/use-text-pages';
import { findPageIndex, type TextContent } from '../../services/text/paginate-text';
import { PageText } from './page-text';

const MIN_ARTWORK_SIZE = 72;
const MAX_ARTWORK_SIZE = 260;
const ARTWORK_GAP = 16;

interface IllustratedTextProps {
  content: TextContent;
  renderArtwork: (maxSize: number) => ReactNode;
  /** Selects the page of a long text: 0 is the first, and 1 the last. */
  progress?: number;
}

/** Centred text that fills the free space of a screen, beneath artwork if there is room for it. */
export function IllustratedText({
  content,
  renderArtwork,
  progress = 0,
}: IllustratedTextProps): ReactNode {
  const { pages, fontSize, freeHeight, onLayout } = useTextPages(content, { canShrink: true });
  const artworkSize = Math.min(MAX_ARTWORK_SIZE, Math.floor(freeHeight) - ARTWORK_GAP);

  function getPageIndex(): number {
    if (progress === 0) return 0;
    if (content.body) return findPageIndex(pages, progress * content.body.length);
    return Math.ceil(progress * pages.length) - 1;
  }

  const page = pages.at(getPageIndex());
  return (
    <View onLayout={onLayout} className="flex-1 justify-center" style={{ gap: ARTWORK_GAP }}>
      {artworkSize >= MIN_ARTWORK_SIZE && (
        <View className="items-center">{renderArtwork(artworkSize)}</View>
      )}
      {page && (
        <PageText
          page={page}
          fontSize={fontSize}
          isCentered
          titleColor={content.body ? 'memory' : 'primary'}
        />
      )}
    </View>
  );
}
