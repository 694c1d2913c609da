export const queryKeys = {
  capabilities: ['capabilities'],
  account: ['account'],
  profile: ['profile'],
  usage: ['usage'],
  matches: ['matches'],
  memory: ['memory'],
  personas: ['personas'],
  reviews: ['reviews'],
  photo: (path: string) => ['photos', path],
  // "Delete all chats" resets every key that starts with this one.
  chats: ['chats'],
  history: ['chats', 'history'],
  coachMessages: ['chats', 'coach'],
  practiceChats: ['chats', 'practice'],
  practiceMessages: (chatId: string) => ['chats', 'practiceMessages', chatId],
} as const;
