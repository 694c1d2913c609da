/** Lengths are in code points, as `countCharacters` counts them. */
export const LIMITS = {
  displayName: 40,
  gender: 40,
  coachName: 20,
  minAge: 18,
  maxAge: 99,
  voiceSample: 500,
  voiceSamples: 3,

  alias: 40,
  platform: 40,
  notes: 1000,
  matches: 200,

  fact: 200,
  facts: 200,

  matchMessage: 2000,
  reply: 400,
  conversation: 8000,
  speakerNames: 20,
  screenshots: 5,
  coachMessage: 2000,
  practiceMessage: 500,
  practiceChats: 100,

  bio: 500,
  prompt: 100,
  answer: 300,
  prompts: 3,
  reviewPhotos: 6,
  photoEdgePixels: 1024,
  strongProfileScore: 90,
  goodProfileScore: 70,
  plainProfileScore: 45,

  freeMessagesPerDay: 15,
  fairUseMessagesPerDay: 500,
  photosPerMonth: 30,
  signInCodeDigits: 8,
} as const;
