import { profileRoutes } from '../features/profile/routes.ts';
import type { FeatureRoutes } from './feature.ts';

export const FEATURES: FeatureRoutes[] = [profileRoutes];
