import { HomeScreen } from '@/modules/home/ui/HomeScreen';

export default function HomeRoute() {
  return <HomeScreen />;
}
