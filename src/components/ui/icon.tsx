import { SymbolView, type AndroidSymbol, type SFSymbol } from 'expo-symbols';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';

import { useColors } from '@/hooks/use-theme';

const SYMBOLS = {
  add: ['plus', 'add'],
  account: ['person.crop.circle', 'account_circle'],
  arrowDown: ['arrow.down', 'arrow_downward'],
  arrowUp: ['arrow.up', 'arrow_upward'],
  check: ['checkmark', 'check'],
  checkboxOff: ['square', 'check_box_outline_blank'],
  checkboxOn: ['checkmark.square.fill', 'check_box'],
  chevronDown: ['chevron.down', 'expand_more'],
  chevronLeft: ['chevron.left', 'chevron_left'],
  chevronRight: ['chevron.right', 'chevron_right'],
  chevronUp: ['chevron.up', 'expand_less'],
  clock: ['clock', 'schedule'],
  close: ['xmark', 'close'],
  cloud: ['cloud', 'cloud'],
  cold: ['thermometer.snowflake', 'severe_cold'],
  delete: ['trash', 'delete'],
  diagram: ['chart.xyaxis.line', 'show_chart'],
  doubleChevronLeft: ['chevron.left.2', 'keyboard_double_arrow_left'],
  doubleChevronRight: ['chevron.right.2', 'keyboard_double_arrow_right'],
  edit: ['pencil', 'edit'],
  error: ['exclamationmark.circle', 'error'],
  externalLink: ['arrow.up.right', 'open_in_new'],
  hide: ['eye.slash', 'visibility_off'],
  info: ['info.circle', 'info'],
  list: ['list.bullet', 'list'],
  location: ['location', 'near_me'],
  locationOff: ['location.slash', 'near_me_disabled'],
  lock: ['lock', 'lock'],
  mail: ['envelope', 'mail'],
  map: ['map', 'map'],
  more: ['ellipsis', 'more_horiz'],
  observers: ['person.2', 'group'],
  observe: ['square.and.pencil', 'edit_square'],
  offline: ['wifi.slash', 'wifi_off'],
  pin: ['mappin.and.ellipse', 'location_on'],
  rain: ['cloud.rain', 'rainy'],
  refine: ['scope', 'my_location'],
  refresh: ['arrow.clockwise', 'refresh'],
  remove: ['minus', 'remove'],
  search: ['magnifyingglass', 'search'],
  send: ['paperplane', 'send'],
  settings: ['gearshape', 'settings'],
  share: ['square.and.arrow.up', 'share'],
  show: ['eye', 'visibility'],
  snow: ['snowflake', 'ac_unit'],
  sun: ['sun.max', 'light_mode'],
  swap: ['arrow.up.arrow.down', 'swap_vert'],
  treatment: ['box.truck', 'local_shipping'],
  trip: ['car', 'directions_car'],
  warm: ['thermometer.sun', 'device_thermostat'],
  wind: ['wind', 'air'],
} satisfies Record<string, [SFSymbol, AndroidSymbol]>;

export type IconName = keyof typeof SYMBOLS;

interface IconProps {
  name: IconName;
  size?: number;
  /** Defaults to the text color. */
  color?: string;
}

/** A decorative SF Symbol or Material Symbol. The surrounding control carries the label. */
export function Icon({ name, size = 20, color }: IconProps): ReactNode {
  const colors = useColors();
  const [sfSymbol, materialSymbol] = SYMBOLS[name];
  // Android draws the symbol as Text, which the font scale would enlarge beyond its frame.
  const { fontScale } = useWindowDimensions();
  const glyphSize = Platform.OS === 'android' ? size / fontScale : size;
  return (
    <SymbolView
      aria-hidden
      accessibilityElementsHidden
      name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
      size={glyphSize}
      style={{ alignItems: 'center', height: size, justifyContent: 'center', width: size }}
      tintColor={color ?? colors.text}
    />
  );
}
