// Only the names: the font is loaded with the others, and the icon package's component would do so once more.
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

export { glyphs };
export const ICON_FONT = 'ionicons';

export type IconName = keyof typeof glyphs;

/** For names that come from the server. */
export function isIconName(name: string | undefined): name is IconName {
  return name !== undefined && typeof Reflect.get(glyphs, name) === 'number';
}
