import { useStyles } from './useStyles';
import { buildPropertyStyles, getToneColors } from '../utils/styles';

/** Returns the style that gives a view the background of `tone`. */
export function useTintStyle(tone) {
  return useStyles(createStyles)[tone];
}

const createStyles = ({ tones }) =>
  buildPropertyStyles('backgroundColor', getToneColors(tones, 'tint'));
