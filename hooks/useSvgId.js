import { useId } from 'react';

/** Returns a unique id that is valid in an SVG `url(#…)` reference. */
export const useSvgId = () => `svg${useId().replace(/\W/g, '')}`;
