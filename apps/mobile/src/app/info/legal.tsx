import { useLocalSearchParams } from 'expo-router';
import { LegalScreen } from '@/components/info/LegalScreen';

export default function LegalRoute() {
  const { text } = useLocalSearchParams<{ text: string }>();
  return <LegalScreen index={Number(text)} />;
}
