import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/icon';
import type { PersonAction } from '../../components/person-mode/person-buttons';
import { PersonPressable } from '../../components/person-mode/person-pressable';
import { PERSON_GUTTER } from '../../components/person-mode/person-screen';
import { PersonText } from '../../components/person-mode/person-text';
import { usePersonFontSize } from '../../hooks/use-text-pages';
import { useWrappedLabel } from '../../hooks/use-wrapped-label';
import { FONT_SIZES } from '../../theme';

/** The least padding at each side, and the least gap between badge and label. */
const MIN_SPACING = 12;
const MIN_BADGE_SIZE = 40;
const MAX_BADGE_SIZE = 76;
/** The label grows only beyond this width for the badge and its margins. */
const BADGE_COLUMN_WIDTH = 96;

interface MenuItemProps extends PersonAction {
  /** Marks the item in amber, and is spoken as its hint. */
  highlight?: string;
}

/** The label grows into any spare width. Where width is short, the badge shrinks or is omitted. */
export function MenuItem({ label, icon, highlight, onPress }: MenuItemProps): ReactNode {
  const { text, widthEm } = useWrappedLabel(label);
  const contentWidth = useWindowDimensions().width - 2 * PERSON_GUTTER - 3 * MIN_SPACING;
  const fittingFontSize = Math.floor((contentWidth - BADGE_COLUMN_WIDTH) / widthEm);
  const fontSize = Math.max(usePersonFontSize(), Math.min(fittingFontSize, FONT_SIZES.person.max));
  const labelWidth = widthEm * fontSize;
  const badgeSize = Math.min(MAX_BADGE_SIZE, contentWidth - labelWidth);
  const hasBadge = badgeSize >= MIN_BADGE_SIZE;

  return (
    <PersonPressable
      accessibilityLabel={label}
      accessibilityHint={highlight}
      onPress={onPress}
      className={`flex-1 flex-row justify-evenly rounded-[48px] ${highlight ? 'bg-memory' : 'bg-primary'}`}
    >
      {hasBadge && (
        <View
          className="items-center justify-center rounded-full bg-card"
          style={{ width: badgeSize, height: badgeSize }}
        >
          <Icon name={icon} size={badgeSize / 2} />
        </View>
      )}
      <View style={{ width: labelWidth }}>
        <PersonText
          isLabel
          fontSize={fontSize}
          color="inverse"
          className={hasBadge ? 'text-left' : 'text-center'}
        >
          {text}
        </PersonText>
      </View>
    </PersonPressable>
  );
}
