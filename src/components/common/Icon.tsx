import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorRole, iconSizes, radii } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** A decorative icon; the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = iconSizes.regular,
  color = 'onSurface',
}: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

interface IconCircleProps {
  name: IconName;
  diameter?: number;
  color?: ColorRole;
  backgroundColor?: ColorRole;
}

export function IconCircle({
  name,
  diameter = 48,
  color = 'primary',
  backgroundColor = 'primaryContainer',
}: IconCircleProps): ReactElement {
  return (
    <View
      style={{
        width: diameter,
        height: diameter,
        borderRadius: radii.pill,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: useColors()[backgroundColor],
      }}
    >
      <Icon name={name} size={diameter / 2} color={color} />
    </View>
  );
}
