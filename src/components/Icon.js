import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { useColor } from '../hooks/useDesignTokens';

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, color = 'textSecondary' }) {
  return <Ionicons name={name} size={size} color={useColor(color)} aria-hidden />;
});
