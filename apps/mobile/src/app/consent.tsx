import { ConsentScreen } from '@/components/assistant/ConsentScreen';
import { goBack } from '@/components/goBack';

export default function ConsentRoute() {
  return <ConsentScreen onAnswered={goBack} />;
}
