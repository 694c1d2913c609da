export const queryKeys = {
  capabilities: ['capabilities'],
  account: ['account'],
  profile: ['profile'],
  usage: ['usage'],
  matches: ['matches'],
  reviews: ['reviews'],
  photo: (path: string) => ['photos', path],
  // "Delete all chats" resets every key that starts with this one.
  chats: ['chats'],
  history: ['chats', 'history'],
} as const;
