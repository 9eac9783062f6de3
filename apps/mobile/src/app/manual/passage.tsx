import { useLocalSearchParams } from 'expo-router';
import { PassageScreen } from '@/components/assistant/PassageScreen';

export default function PassageRoute() {
  const { title } = useLocalSearchParams<{ title: string }>();
  return <PassageScreen title={title} />;
}
