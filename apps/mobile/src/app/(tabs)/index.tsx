import { Redirect } from 'expo-router';
import { HomeScreen } from '@/components/home/HomeScreen';
import { useProject } from '@/stores/manifest';

export default function HomeRoute() {
  const project = useProject();
  return project ? <HomeScreen project={project} /> : <Redirect href="/desk" />;
}
