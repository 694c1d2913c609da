import type { Speaker } from '@reply-coach/core';
import type { ColorRole } from '../../theme';

/** As in the bubbles: the user is violet and the match is grey. */
export const SIDE_COLORS: Record<Speaker, ColorRole> = { me: 'accentFill', them: 'outline' };
