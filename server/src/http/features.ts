import { accountRoutes } from '../features/account/routes.ts';
import { analyseRoutes } from '../features/analyse/routes.ts';
import { authRoutes } from '../features/auth/routes.ts';
import { coachRoutes } from '../features/coach/routes.ts';
import { generateRoutes } from '../features/generate/routes.ts';
import { historyRoutes } from '../features/history/routes.ts';
import { matchRoutes } from '../features/matches/routes.ts';
import { memoryRoutes } from '../features/memory/routes.ts';
import { photoRoutes } from '../features/photos/routes.ts';
import { practiceRoutes } from '../features/practice/routes.ts';
import { statusRoutes } from '../features/status/routes.ts';
import { profileRoutes } from '../features/profile/routes.ts';
import { reviewRoutes } from '../features/review/routes.ts';
import { usageRoutes } from '../features/usage/routes.ts';
import type { FeatureRoutes } from './feature.ts';

export const FEATURES: FeatureRoutes[] = [
  statusRoutes,
  authRoutes,
  accountRoutes,
  matchRoutes,
  memoryRoutes,
  historyRoutes,
  profileRoutes,
  usageRoutes,
  generateRoutes,
  analyseRoutes,
  reviewRoutes,
  coachRoutes,
  practiceRoutes,
  photoRoutes,
];
