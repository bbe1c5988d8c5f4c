import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MIN_PERSON_FONT_SIZE } from '../../hooks/use-text-pages';
import { useWrappedLabel } from '../../hooks/use-wrapped-label';
import { COLORS } from '../../theme';
import { Icon, type IconName } from '../icon';
import { Spinner } from '../spinner';
import { PersonPressable } from './person-pressable';
import { PersonText } from './person-text';

// These labels ignore the font scale, which leaves the room to the text that the person reads.

const ICON_SIZE = 36;
const CIRCLE_ICON_SIZE = 44;

export interface PersonAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function WideButton({
  label,
  icon,
  onPress,
  isPrimary = false,
}: PersonAction & { isPrimary?: boolean }): ReactNode {
  const { text } = useWrappedLabel(label);
  const color = isPrimary ? 'inverse' : 'primary';
  const surface = isPrimary ? 'border-primary bg-primary' : 'border-control bg-card';
  return (
    <PersonPressable
      accessibilityLabel={label}
      onPress={onPress}
      className={`flex-row justify-center gap-3 rounded-full border px-3 ${surface}`}
    >
      <Icon name={icon} size={ICON_SIZE} color={color} />
      <PersonText isLabel fontSize={MIN_PERSON_FONT_SIZE} color={color} className="shrink">
        {text}
      </PersonText>
    </PersonPressable>
  );
}

/** A narrow button, with its icon above its label. */
export function TileButton({ label, icon, onPress }: PersonAction): ReactNode {
  return (
    <PersonPressable
      accessibilityLabel={label}
      onPress={onPress}
      className="justify-center rounded-pill border border-control bg-card"
    >
      <Icon name={icon} size={ICON_SIZE} />
      <PersonText isLabel fontSize={MIN_PERSON_FONT_SIZE}>
        {label}
      </PersonText>
    </PersonPressable>
  );
}

interface CircleButtonProps extends PersonAction {
  accessibilityLabel?: string;
  isLoading?: boolean;
}

export function CircleButton({
  label,
  accessibilityLabel = label,
  icon,
  isLoading = false,
  onPress,
}: CircleButtonProps): ReactNode {
  return (
    <PersonPressable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      onPress={onPress}
      className="h-33 w-33 justify-center self-center rounded-full bg-primary pb-2"
    >
      <View className="justify-center" style={{ height: CIRCLE_ICON_SIZE }}>
        {isLoading ? <Spinner size="large" color="inverse" /> : <CircleIcon name={icon} />}
      </View>
      <PersonText isLabel fontSize={MIN_PERSON_FONT_SIZE} color="inverse">
        {label}
      </PersonText>
    </PersonPressable>
  );
}

/** `play` is drawn filled, to match `stop`. */
function CircleIcon({ name }: { name: IconName }): ReactNode {
  if (name !== 'play') return <Icon name={name} size={CIRCLE_ICON_SIZE} color="inverse" />;
  return (
    <Svg width={CIRCLE_ICON_SIZE} height={CIRCLE_ICON_SIZE} viewBox="0 0 24 24">
      <Path
        d="M7 4v16l13-8z"
        fill={COLORS.inverse}
        stroke={COLORS.inverse}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
