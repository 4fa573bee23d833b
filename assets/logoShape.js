// The logo as one SVG path: the front of a truck with a check mark for its grille.
// After a change, run `npm run generate:icons`.

export const LOGO_VIEW_BOX = '0 0 64 64';

const CAB_AND_FENDERS =
  'M23 7h18a5 5 0 0 1 5 5v18h3a9 9 0 0 1 9 9v9H6v-9a9 9 0 0 1 9-9h3V12a5 5 0 0 1 5-5Z';
const WINDSHIELD = 'M24 12h16a2 2 0 0 1 2 2v8H22v-8a2 2 0 0 1 2-2Z';
const CHECK_MARK = 'M21.5 36.2l3.2-3.2 4.5 4.5L39.3 27.4l3.2 3.2L29.2 43.9Z';
const HEADLIGHTS = 'M10.5 40a3 3 0 1 0 6 0 3 3 0 1 0-6 0ZM47.5 40a3 3 0 1 0 6 0 3 3 0 1 0-6 0Z';
const EXHAUST_STACKS = 'M11.5 5a2 2 0 0 1 4 0v22.5h-4ZM48.5 5a2 2 0 0 1 4 0v22.5h-4Z';
const BUMPER_AND_TIRES =
  'M6 50h52a2.5 2.5 0 0 1 0 5h-2v3a3 3 0 0 1-3 3h-6a3 3 0 0 1-3-3v-3H20v3a3 3 0 0 1-3 3h-6a3 3 0 0 1-3-3v-3H6a2.5 2.5 0 0 1 0-5Z';

/** Needs the evenodd fill rule, which cuts out the windshield, check mark and headlights. */
export const LOGO_PATH = [
  CAB_AND_FENDERS,
  WINDSHIELD,
  CHECK_MARK,
  HEADLIGHTS,
  EXHAUST_STACKS,
  BUMPER_AND_TIRES,
].join('');
