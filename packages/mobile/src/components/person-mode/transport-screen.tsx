import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TileButton, type PersonAction } from './person-buttons';
import { MenuButton, PersonScreen, useMenuAction } from './person-screen';

/** The narrowest screen on which the circle fits between the two tiles. */
const MIN_SINGLE_ROW_WIDTH = 375;

interface TransportScreenProps {
  /** A null action leaves its slot empty, so that the other buttons do not move. */
  previousAction: PersonAction | null;
  nextAction: PersonAction | null;
  circleButton: ReactNode;
  children: ReactNode;
}

/** Shows one item of a sequence, with the buttons that play it and step through the others. */
export function TransportScreen({
  previousAction,
  nextAction,
  circleButton,
  children,
}: TransportScreenProps): ReactNode {
  const menuAction = useMenuAction();
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH;
  return (
    <PersonScreen>
      {isSingleRow ? (
        <MenuButton />
      ) : (
        <View className="flex-row items-center gap-5">
          <TileSlot action={menuAction} />
          {circleButton}
        </View>
      )}
      {children}
      <View className="flex-row items-center gap-2">
        <TileSlot action={previousAction} />
        {isSingleRow && circleButton}
        <TileSlot action={nextAction} />
      </View>
    </PersonScreen>
  );
}

function TileSlot({ action }: { action: PersonAction | null }): ReactNode {
  return <View className="min-h-person-target flex-1">{action && <TileButton {...action} />}</View>;
}
