import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/icon';
import type { PersonAction } from '../../components/person-mode/person-buttons';
import { PersonPressable } from '../../components/person-mode/person-pressable';
import { PERSON_GUTTER } from '../../components/person-mode/person-screen';
import { PersonText } from '../../components/person-mode/person-text';
import { usePersonFontSize } from '../../hooks/use-text-pages';
import { joinLines, wrapText } from '../../services/text/wrap-text';
import { useLanguage } from '../../stores/preferences-store';

/** The width in which every label of the menu fits on two lines. */
const LABEL_WIDTHS_EM = { ja: 5.1, en: 6.6 };
/** The padding at each side, and the gap between badge and label. */
const SPACING = 12;
const MIN_BADGE_SIZE = 44;
const MAX_BADGE_SIZE = 76;

interface MenuItemProps extends PersonAction {
  /** Marks the item in amber, and is spoken as its hint. */
  highlight?: string;
}

export function MenuItem({ label, icon, highlight, onPress }: MenuItemProps): ReactNode {
  const { width } = useWindowDimensions();
  const fontSize = usePersonFontSize();
  const labelWidthEm = LABEL_WIDTHS_EM[useLanguage()];
  const labelWidth = labelWidthEm * fontSize;
  const badgeSize = Math.min(MAX_BADGE_SIZE, width - 2 * PERSON_GUTTER - 3 * SPACING - labelWidth);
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
          {joinLines(wrapText(label, labelWidthEm))}
        </PersonText>
      </View>
    </PersonPressable>
  );
}
