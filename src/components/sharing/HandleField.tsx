import type { ComponentProps, ReactElement } from 'react';

import { TextField } from '../common/TextField';

export function HandleField(props: ComponentProps<typeof TextField>): ReactElement {
  return (
    <TextField
      prefix="@"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      submitBehavior="submit"
      {...props}
    />
  );
}
