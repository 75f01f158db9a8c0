import { SubScreen } from '@/components/navigation/SubScreen';

export default function Screen() {
  return <SubScreen title="welcome" />;
}
