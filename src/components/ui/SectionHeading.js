import { Typography } from './Typography';

export const SectionHeading = (textProps) => (
  <Typography role="heading" aria-level={2} variant="heading" {...textProps} />
);
