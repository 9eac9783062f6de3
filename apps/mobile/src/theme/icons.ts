// Only the names: the font is loaded with the others, and the icon package's component would do so once more.
export { default as glyphs } from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

export const ICON_FONT = 'ionicons';
