import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { layout } from '../theme/layout';
import { usePalette } from '../theme/theme';
import { applyOpacity, type ColorName } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

const INITIAL_COLORS: ColorName[] = ['primary', 'purple', 'warning', 'success', 'rose'];

interface TileProps {
  color?: ColorName;
  isLarge?: boolean;
}

function Tile({ color = 'primary', isLarge, children }: PropsWithChildren<TileProps>) {
  const backgroundColor = applyOpacity(usePalette()[color]);
  const size = isLarge ? 56 : 38;
  return (
    <View
      aria-hidden
      style={[
        layout.center,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      {children}
    </View>
  );
}

export function IconTile({ icon, color = 'primary', isLarge }: TileProps & { icon: LucideIcon }) {
  return (
    <Tile color={color} isLarge={isLarge}>
      <Icon icon={icon} color={color} size={isLarge ? 28 : 20} />
    </Tile>
  );
}

/** The first character of `title`, in a colour that depends only on `title`. */
export function InitialTile({ title, isLarge }: { title: string; isLarge?: boolean }) {
  const characters = Array.from(title);
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const color = INITIAL_COLORS[checksum % INITIAL_COLORS.length];
  return (
    <Tile color={color} isLarge={isLarge}>
      <AppText variant={isLarge ? 'figure' : 'title'} color={color} allowFontScaling={false}>
        {characters[0]?.toUpperCase()}
      </AppText>
    </Tile>
  );
}
