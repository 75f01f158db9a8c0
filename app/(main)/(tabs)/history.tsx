import { SelectedMemberChip } from '@/components/members/MemberChip';
import { TabScreen } from '@/components/navigation/TabScreen';

export default function Screen() {
  return <TabScreen title="history" control={<SelectedMemberChip />} />;
}
