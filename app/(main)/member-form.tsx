export { MemberFormScreen as default } from '@/components/members/MemberFormScreen';
