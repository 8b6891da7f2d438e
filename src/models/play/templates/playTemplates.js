import { MENS_SETTLED_TEMPLATES } from './mensSettledTemplates';
import { MENS_TRANSITION_TEMPLATES } from './mensTransitionTemplates';
import { WOMENS_SETTLED_TEMPLATES } from './womensSettledTemplates';
import { WOMENS_TRANSITION_TEMPLATES } from './womensTransitionTemplates';

/** buildTemplateSteps documents the format. */
export const PLAY_TEMPLATES = [
  ...MENS_SETTLED_TEMPLATES,
  ...MENS_TRANSITION_TEMPLATES,
  ...WOMENS_SETTLED_TEMPLATES,
  ...WOMENS_TRANSITION_TEMPLATES,
];
