import type { ComponentProps, ReactElement } from 'react';

import { FormSection } from './FormSection';
import { TextField } from './TextField';

/** A multi-line field under a heading with its label. */
export function TextAreaSection(props: ComponentProps<typeof TextField>): ReactElement {
  return (
    <FormSection title={props.label}>
      <TextField multiline {...props} />
    </FormSection>
  );
}
