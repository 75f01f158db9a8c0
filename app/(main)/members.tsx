export { MemberListScreen as default } from '@/components/members/MemberListScreen';
