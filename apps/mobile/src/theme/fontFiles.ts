import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import Ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

export const iconFile = Ionicons;

export const fontFiles = [
  { family: 'Inter', weight: '400', source: Inter_400Regular },
  { family: 'Inter', weight: '500', source: Inter_500Medium },
  { family: 'Inter', weight: '600', source: Inter_600SemiBold },
  { family: 'Inter', weight: '700', source: Inter_700Bold },
  { family: 'JetBrainsMono', weight: '400', source: JetBrainsMono_400Regular },
];
