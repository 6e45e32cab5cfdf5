import { IconList } from './IconList';

const RULES = [
  { icon: 'favorite-border', text: 'Be respectful. No harassment, hate or threats.' },
  {
    icon: 'block',
    text: 'Nothing sexual, violent or illegal, and nothing that endangers a child.',
  },
  { icon: 'campaign', text: 'No spam or scams, and don’t pose as someone else.' },
  { icon: 'lock-outline', text: 'Keep other people’s private details to yourself.' },
  {
    icon: 'outlined-flag',
    text: 'Report what breaks these rules. It can be deleted, and its sender suspended.',
  },
] as const;

export function CommunityRules() {
  return <IconList items={RULES} />;
}
