export { InviteButton } from './components/InviteButton';
export { TeamMemberList } from './components/TeamMemberList';
