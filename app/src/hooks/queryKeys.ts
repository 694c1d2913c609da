export const queryKeys = {
  capabilities: ['capabilities'],
  account: ['account'],
  profile: ['profile'],
  usage: ['usage'],
  matches: ['matches'],
  // "Delete all chats" resets every key that starts with this one.
  chats: ['chats'],
  history: ['chats', 'history'],
} as const;
